"""Ways to vary a text that keep its labels true."""

import random
import re
from functools import cache

from .examples import Example, Piece, from_pieces, load, rewrite, to_pieces
from .generate import people, places, templates
from .paths import CORPORA

# The first group is a possessive.
PRONOUNS = {
    "en": re.compile(r"\b(?:([Hh]is)(?= \w)|[Hh]e|[Ss]he|him)\b(?!['’])"),
    "de": re.compile(r"\b(?:([Ss]ein(?:e[mnrs]?)?)(?= [A-ZÄÖÜ])|[Ee]r|ihm|ihn|man)\b"),
}


@cache
def corpus(name: str) -> list[Example]:
    return load(CORPORA / f"{name}.jsonl")


@cache
def _real(label: str, single: bool) -> list[str]:
    examples = (e for name in ("docred", "crossner", "btc", "gum", "germeval", "multiconer") for e in corpus(name))
    found = {text for e in examples for text, kind in to_pieces(e) if kind == label and (" " not in text) == single}
    return sorted(text.title() if text.islower() else text for text in found if len(text) > 2)


def another(text: str, label: str | None) -> str:
    """Another value of the same kind and case, so that the context has to carry the label."""
    single = " " not in text or (label == "PERSON" and random.random() < 0.25)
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


def restore_capitals(text: str, label: str | None) -> str:
    return text.title() if label in ("PERSON", "PLACE", "ORG", "SITE", "THING") else text


def fill_removed_name(text: str, label: str | None) -> str:
    if label != "PERSON" or text != "Alex":
        return text
    name = random.choice(_real(label, random.random() < 0.7)) if random.random() < 0.5 else people.bare()
    return name.lower() if random.random() < 0.15 else name


def _mistype(word: re.Match[str]) -> str:
    text, at = word[0], random.randrange(1, len(word[0]) - 1)
    slips = [text[at] * 3 + text[at + 1], text[at + 1], text[at + 1] + text[at]]
    return text[:at] + random.choice(slips) + text[at + 2 :] if random.random() < 0.15 else text


def with_typos(text: str, label: str | None) -> str:
    """An unknown word is not always a name."""
    return text if label else re.sub(r"[^\W\d_]{4,}", _mistype, text)


def vary_case(example: Example) -> Example:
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


def name_a_pronoun(example: Example, language: str) -> Example | None:
    """Puts a name where a pronoun stood. Corpora have few lone surnames, and these are the hardest to find."""
    pieces = to_pieces(example)
    for at, (text, label) in enumerate(pieces):
        if not label and (pronoun := PRONOUNS[language].search(text)):
            name = random.choice([people.family(), people.bare(), random.choice(_real("PERSON", True))])
            owner: list[Piece] = [(name + "s", "PERSON")] if language == "de" else [(name, "PERSON"), ("'s", None)]
            middle: list[Piece] = owner if pronoun[1] else [(name, "PERSON")]
            pieces[at : at + 1] = [(text[: pronoun.start()], None), *middle, (text[pronoun.end() :], None)]
            return from_pieces(pieces, example.rest)
    return None
