"""Draws rounds of training data from the corpora and generators. Run: python -m tagger.mix FIRST LAST"""

import random
import re
import sys
from collections.abc import Callable, Iterator
from functools import cache

import numpy as np
from faker import Faker

from . import features
from .examples import Example, from_pieces, load, rewrite, to_pieces
from .generate import filler, people, places, records, templates
from .labels import ALLOWED, CLASSES, OPEN_TO_HEALTH, bits
from .paths import CORPORA, WORK

# The share of each corpus that a round takes; texts with a person in them are twice as likely.
SHARES = {
    "ewt": 0.6, "wnut": 0.8, "btc": 0.45, "crossner": 0.25, "multiconer": 0.17, "docred": 0.4, "snips": 0.08,
    "gum": 0.3, "goemotions": 0.3, "prompts": 0.35, "contracts": 0.25, "germeval": 0.6, "german": 0.4, "ler": 0.1,
    "french": 0.45, "spanish": 0.45, "meddocan": 0.06, "cdr": 0.35, "ncbi": 0.06, "clinical": 0.3,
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


@cache
def corpus(name: str) -> list[Example]:
    return load(CORPORA / f"{name}.jsonl")


@cache
def _real(label: str, single: bool) -> list[str]:
    examples = (e for name in ("docred", "crossner", "btc", "gum", "germeval", "multiconer") for e in corpus(name))
    found = {text for e in examples for text, kind in to_pieces(e) if kind == label and (" " not in text) == single}
    return sorted(text.title() if text.islower() else text for text in found if len(text) > 2)


def _another(text: str, label: str | None) -> str:
    """Another value of the same kind and case, so that the context has to carry the label."""
    single = " " not in text
    if label == "PERSON" and len(text) > 2:
        made_up = random.choice([people.given, people.family]) if single else people.full
        other = random.choice(_real(label, single)) if random.random() < 0.35 else made_up()
    elif label in ("PLACE", "ORG") and random.random() < 0.5:
        other = places.city() if label == "PLACE" else random.choice(_real(label, single))
    elif label in ("CONDITION", "DRUG") and random.random() < 0.6:
        return templates.condition() if label == "CONDITION" else templates.drug()
    else:
        return text
    return other.lower() if text.islower() else other.upper() if text.isupper() else other


def _restore_capitals(text: str, label: str | None) -> str:
    return text.title() if label in ("PERSON", "PLACE", "ORG", "SITE", "THING") else text


def _fill_removed_name(text: str, label: str | None) -> str:
    if label != "PERSON" or text != "Alex":
        return text
    name = random.choice(_real(label, random.random() < 0.7)) if random.random() < 0.5 else people.bare()
    return name.lower() if random.random() < 0.15 else name


def _mistype(word: re.Match[str]) -> str:
    text, at = word[0], random.randrange(1, len(word[0]) - 1)
    slips = [text[at] * 3 + text[at + 1], text[at + 1], text[at + 1] + text[at]]
    return text[:at] + random.choice(slips) + text[at + 2 :] if random.random() < 0.15 else text


def _with_typos(text: str, label: str | None) -> str:
    """An unknown word is not always a name."""
    return text if label else re.sub(r"[^\W\d_]{4,}", _mistype, text)


def _vary_case(example: Example) -> Example:
    luck = random.random()
    if luck < 0.12:
        return rewrite(example, lambda text, _: text.lower())
    if luck < 0.145:
        return rewrite(example, lambda text, _: text.upper())
    if luck < 0.16:
        return rewrite(example, lambda text, _: re.sub(r"\b(?<!')[a-z](?=\w{2})", lambda m: m[0].upper(), text))
    if luck < 0.2:
        spell = random.choice([str.lower, str.lower, str.upper])
        return rewrite(example, lambda text, label: spell(text) if label else text)
    return example


def _draw(name: str, share: float) -> Iterator[Example]:
    for example in corpus(name):
        has_person = any(span.label == "PERSON" for span in example.spans)
        if random.random() > share * (2 if has_person else 1):
            continue
        if name == "goemotions":
            example = rewrite(example, _fill_removed_name)
        elif name == "multiconer" and random.random() < 0.7:  # this corpus is all in lower case
            example = rewrite(example, _restore_capitals)
            example.text = example.text[0].upper()[0] + example.text[1:]
        yield rewrite(example, _another) if random.random() < 0.35 else example


def _chain(examples: list[Example]) -> Example:
    """Several texts as one, since prompts hold more than a sentence."""
    pieces = []
    for example in examples:
        pieces += [(text, label or example.rest) for text, label in to_pieces(example)]
        pieces.append((random.choice([" ", "\n", "\n\n"]) if example.text[-1] in ".?!" else "\n\n", None))
    return from_pieces(pieces[:-1])


def draw_round() -> list[Example]:
    pool = [example for name, share in SHARES.items() for example in _draw(name, share)]
    pool += [make() for make, count in GENERATORS for _ in range(count)]
    pool = [rewrite(example, _with_typos) if random.random() < 0.1 else example for example in pool]
    pool = [_vary_case(example) for example in pool if example.text.strip()]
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
