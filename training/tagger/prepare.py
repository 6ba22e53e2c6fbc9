"""Cleans every corpus and drops what overlaps the held-out files. Run: python -m tagger.prepare HELD_OUT_FOLDER"""

import json
import re
import sys
import unicodedata
from functools import cache
from pathlib import Path

from . import word_lists
from .corpora import labelled
from .examples import Example, Span, add_spans, load, matches, rewrite, save
from .generate.templates import lines
from .paths import CORPORA, WORK

TITLE = re.compile(
    r"(?:(?:mrs?|ms|miss|dra?|prof|professor|sir|mme|sra?|herr|frau|president|senator|dame)\b\.? +)+(?=\w)", re.I
)
HANDLE = re.compile(r"(?<![\w.])[@#]\w+")
LINK = re.compile(r"https?://\S+")
NUMBERED_STREET = re.compile(
    r"\b\d+ (?:[A-Z0-9]\w*\.? ){1,3}(?:St|Street|Ave|Avenue|Road|Rd|Blvd|Drive|Lane|Suite)\b.{0,45}"
)
SURGERY = re.compile(r"\b[a-z]{3,}(?:ectom|otom|ostom|oscop|oplast)(?:y|ies)\b", re.I)
TERM_WORD = re.compile(r"[\w']+")
SHINGLE = 10


def _tidy(text: str, _: str | None) -> str:
    return re.sub(r" (?=['’]s\b|n['’]t\b)", "", unicodedata.normalize("NFKC", text))


@cache
def _terms() -> dict[str, str]:
    sources = {
        "CONDITION": word_lists.conditions() + lines("slots/common_condition"),
        "DRUG": word_lists.drugs() + lines("slots/common_drug"),
        "PROCEDURE": lines("slots/procedure_list"),
    }
    return {term if term.isupper() else term.lower(): label for label, terms in sources.items() for term in terms}


def listed_terms(text: str, labels: set[str]) -> list[Span]:
    """Health terms found by look-up, the longest first."""
    words = list(TERM_WORD.finditer(text))
    spans = []
    for length in (4, 3, 2, 1):
        for first, last in zip(words, words[length - 1 :], strict=False):
            term = text[first.start() : last.end()]
            label = _terms().get(term) or _terms().get(term.lower())
            if label in labels:
                spans.append(Span(first.start(), last.end(), label))
    return spans + matches(SURGERY, text, "PROCEDURE")


def clean(example: Example, corpus: str) -> Example:
    example = rewrite(example, _tidy)
    text, spans = example.text, []
    for span in example.spans:
        title = TITLE.match(text, span.start, span.end) if span.label == "PERSON" else None
        spans.append(span._replace(start=title.end()) if title else span)
    # Corpora disagree on handles and links, and label no street addresses.
    unsure = matches(HANDLE, text, "MAYBE_PERSON") + matches(LINK, text, "THING")
    unsure += matches(NUMBERED_STREET, text, "MAYBE_ADDRESS") if corpus != "meddocan" else []
    example = add_spans(Example(text, [], example.rest, example.document), unsure + spans)
    if corpus in ("cdr", "ncbi", "clinical"):
        missing = {"PROCEDURE"} if corpus == "cdr" else {"CONDITION", "DRUG", "PROCEDURE"}
        add_spans(example, listed_terms(text, missing))
    return example


def _prints(text: str) -> set[str]:
    """Every run of ten words, or the whole of a shorter text."""
    words = re.findall(r"\w+", text.lower())
    return {" ".join(words[at : at + SHINGLE]) for at in range(max(1, len(words) - SHINGLE + 1))}


def without_overlap(examples: list[Example], held_out: set[str]) -> list[Example]:
    """Drops each text that shares wording with the held-out files, and its document if it is more than a phrase."""
    shared = [bool(_prints(example.text) & held_out) for example in examples]
    pairs = list(zip(examples, shared, strict=True))
    documents = {e.document for e, is_shared in pairs if is_shared and len(e.text.split()) >= SHINGLE} - {""}
    return [e for e, is_shared in pairs if not is_shared and e.document not in documents]


def main(held_out_folder: Path) -> None:
    rows = (line for path in held_out_folder.glob("*.jsonl") for line in path.read_text().split("\n") if line)
    held_out = {mark for row in rows for mark in _prints(json.loads(row)["text"])}
    corpora = {reader.__name__: list(reader()) for reader in labelled.READERS}
    corpora |= {path.stem: load(path) for path in sorted((WORK / "taught").iterdir())}
    for name, examples in corpora.items():
        kept = without_overlap([clean(example, name) for example in examples if example.text.strip()], held_out)
        save(CORPORA / f"{name}.jsonl", kept)
        print(f"{name}: kept {len(kept)} of {len(examples)}")


if __name__ == "__main__":
    main(Path(sys.argv[1]))
