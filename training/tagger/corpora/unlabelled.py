"""Text without name labels, which the teacher labels."""

import csv
import json
import re
from collections.abc import Iterator

from ..examples import Example, Span, matches, split
from ..paths import RAW
from .formats import blocks, locate

REMOVED_NAME = re.compile(r"\[NAME\]")


def _table(folder: str) -> Iterator[dict[str, str]]:
    for path in sorted((RAW / folder).iterdir()):
        with path.open() as file:
            yield from csv.DictReader(file)


def goemotions() -> Iterator[Example]:
    """Comments whose names were replaced by [NAME]: real contexts for the names that mixing puts there."""
    for path in sorted((RAW / "goemotions").iterdir()):
        for index, line in enumerate(path.read_text().split("\n")):
            text = line.split("\t")[0]
            if "[RELIGION]" not in text and ("[NAME]" in text or index % 3 == 0):
                yield Example(text, matches(REMOVED_NAME, text, "PERSON"), "NO_PERSON")


def prompts() -> Iterator[Example]:
    for row in _table("prompts"):
        yield from split(Example(row["prompt"][:1200], rest="NO_PERSON"), 200)
    requests = json.loads((RAW / "clinc" / "data_full.json").read_text())
    for text, _ in requests["train"][::3] + requests["oos_train"]:
        yield Example(text, rest="NO_PERSON")
    for line in (RAW / "aqua" / "dev.json").read_text().splitlines():
        yield Example(json.loads(line)["question"], rest="NO_PERSON")


def contracts() -> Iterator[Example]:
    for path in sorted((RAW / "legal").iterdir()):
        text = re.sub(r"<[^>]*>|\]\([^)]*\)|[\[*]", "", path.read_text())
        yield from split(Example(text[:15000], rest="NO_PERSON"), 150)


def clinical() -> Iterator[Example]:
    for row in _table("mts"):
        yield from split(Example(row["section_text"], rest="NO_PERSON"), 120)


def _treebank(folder: str, pattern: str) -> Iterator[Example]:
    """Proper nouns become UNKNOWN spans, for the teacher to settle; no other word can be a name."""
    for path in sorted((RAW / folder).glob(pattern)):
        for notes, rows in blocks(path):
            words, proper, covered = [], [], 0
            for row in rows:
                first, _, last = row[0].partition("-")
                if first.isdigit() and int(first) > covered:
                    covered = int(last or first)
                    words.append(row[1])
                    proper.append(row[3] in ("PROPN", "X"))
            text, offsets = locate(words, notes.get("text"))
            spans = [Span(*offset, "UNKNOWN") for offset, is_proper in zip(offsets, proper, strict=True) if is_proper]
            yield Example(text, spans, "NO_PERSON", path.stem if folder == "gum" else "")


def gum() -> Iterator[Example]:
    return _treebank("gum", "*")


def french() -> Iterator[Example]:
    return _treebank("ud", "fr*")


def spanish() -> Iterator[Example]:
    return _treebank("ud", "es*")


def german() -> Iterator[Example]:
    return _treebank("ud", "de*")


TREEBANKS = [french, spanish, german, gum]
READERS = [*TREEBANKS, goemotions, prompts, clinical, contracts]
