"""Draws rounds of training data from the corpora and generators. Run: python -m tagger.mix FIRST LAST"""

import random
import sys
from collections.abc import Callable, Iterator
from itertools import islice

import numpy as np
from faker import Faker

from . import augment, features
from .examples import Example, from_pieces, rewrite, to_pieces
from .generate import filler, records, templates
from .labels import ALLOWED, CLASSES, OPEN_TO_HEALTH, bits
from .paths import WORK

# The share of each corpus that a round takes; texts with a person in them are twice as likely.
SHARES = {
    "ewt": 0.6, "wnut": 0.8, "btc": 0.45, "crossner": 0.25, "multiconer": 0.17, "docred": 0.4, "snips": 0.08,
    "gum": 0.3, "goemotions": 0.3, "prompts": 0.35, "contracts": 0.25, "germeval": 0.6, "german": 0.4, "ler": 0.1,
    "french": 0.45, "spanish": 0.45, "meddocan": 0.06, "cdr": 0.35, "ncbi": 0.06, "clinical": 0.3,
}  # fmt: skip
PRONOUN_SOURCES = {
    "germeval": ("de", 400), "german": ("de", 100), "ler": ("de", 250), "docred": ("en", 200), "gum": ("en", 200),
    "goemotions": ("en", 300), "ewt": ("en", 200),
}  # fmt: skip
GENERATORS: list[tuple[Callable[[], Example], int]] = [
    (lambda: templates.from_file("people"), 6000),
    (lambda: templates.from_file("quiet"), 4300),
    (lambda: templates.from_file("addresses"), 2600),
    (lambda: templates.from_file("health"), 1500),
    (lambda: templates.from_file("foreign"), 2400),
    (records.record, 1000),
    (filler.code, 900),
    (filler.other_language, 500),
]
OPEN_BIT = 1 << len(CLASSES)


def _draw(name: str, share: float) -> Iterator[Example]:
    for example in augment.corpus(name):
        has_person = any(span.label == "PERSON" for span in example.spans)
        if random.random() > share * (2 if has_person else 1):
            continue
        if name == "goemotions":
            example = rewrite(example, augment.fill_removed_name)
        elif name == "multiconer" and random.random() < 0.7:  # this corpus is all in lower case
            example = rewrite(example, augment.restore_capitals)
            example.text = example.text[0].upper()[0] + example.text[1:]
        yield rewrite(example, augment.another) if random.random() < 0.35 else example


def _named_pronouns() -> Iterator[Example]:
    for name, (language, count) in PRONOUN_SOURCES.items():
        examples = augment.corpus(name)
        named = (augment.name_a_pronoun(e, language) for e in random.sample(examples, len(examples)))
        yield from islice(filter(None, named), count)


def _chain(examples: list[Example]) -> Example:
    """Several texts as one, since prompts hold more than a sentence."""
    pieces = []
    for example in examples:
        pieces += [(text, label or example.rest) for text, label in to_pieces(example)]
        pieces.append((random.choice([" ", "\n", "\n\n"]) if example.text[-1] in ".?!" else "\n\n", None))
    return from_pieces(pieces[:-1])


def draw_round() -> list[Example]:
    pool = [example for name, share in SHARES.items() for example in _draw(name, share)]
    pool += _named_pronouns()
    pool += [make() for make, count in GENERATORS for _ in range(count)]
    pool = [rewrite(example, augment.with_typos) if random.random() < 0.1 else example for example in pool]
    pool = [augment.vary_case(example) for example in pool if example.text.strip()]
    random.shuffle(pool)
    examples = []
    while pool:
        size = random.choices([1, 2, 3, 6], [85, 8, 5, 2])[0]
        examples.append(_chain(pool[-size:]))
        del pool[-size:]
    return examples


def _target(label: str) -> int:
    return bits(ALLOWED[label]) | (OPEN_BIT if label in OPEN_TO_HEALTH else 0)


def targets(examples: list[Example], tokens: np.ndarray) -> np.ndarray:
    """Each token's allowed classes, as bits."""
    result = np.full(len(tokens), _target("O"), np.int32)
    bounds = np.searchsorted(tokens[:, 0], np.arange(len(examples) + 1))
    for example, first, last in zip(examples, bounds, bounds[1:], strict=False):
        places = first + np.searchsorted(tokens[first:last, 1], [span[:2] for span in example.spans])
        for span, (start, end) in zip(example.spans, places, strict=True):
            result[start:end] = _target(span.label)
            if span.label == "PERSON" and start < end:
                result[start] = bits(["PERSON_START"])
    return result


def main(first: int, last: int) -> None:
    (WORK / "rounds").mkdir(exist_ok=True)
    for number in range(first, last + 1):
        random.seed(number)
        Faker.seed(number)
        examples = draw_round()
        tokens = features.tokens(examples)
        draft = WORK / "round.npz"  # training may be reading the folder
        np.savez(draft, example=tokens[:, 0], features=tokens[:, 3:], targets=targets(examples, tokens))
        draft.rename(WORK / "rounds" / f"{number}.npz")
        print(f"round {number}: {len(examples)} texts, {len(tokens)} tokens", flush=True)


if __name__ == "__main__":
    main(int(sys.argv[1]), int(sys.argv[2]))
