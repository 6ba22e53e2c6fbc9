"""A labelled text, and the labels that its spans may carry."""

import json
import re
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple


class Span(NamedTuple):
    start: int
    end: int
    label: str  # a key of labels.ALLOWED


@dataclass
class Example:
    text: str
    spans: list[Span] = field(default_factory=list)
    rest: str = "GENERAL"  # the label of every token outside the spans
    document: str = ""


Piece = tuple[str, str | None]


def from_pieces(pieces: Iterable[Piece], rest: str = "GENERAL", document: str = "") -> Example:
    text, spans = "", []
    for piece, label in pieces:
        if label and piece:
            spans.append(Span(len(text), len(text) + len(piece), label))
        text += piece
    return Example(text, spans, rest, document)


def to_pieces(example: Example) -> list[Piece]:
    """Cuts the text at its spans. Of two spans that overlap, the earlier one stays."""
    pieces: list[Piece] = []
    at = 0
    for start, end, label in sorted(example.spans):
        if start >= at:
            pieces += [(example.text[at:start], None), (example.text[start:end], label)]
            at = end
    return [piece for piece in [*pieces, (example.text[at:], None)] if piece[0]]


def rewrite(example: Example, change: Callable[[str, str | None], str]) -> Example:
    pieces = ((change(text, label), label) for text, label in to_pieces(example))
    return from_pieces(pieces, example.rest, example.document)


def add_spans(example: Example, spans: Iterable[Span]) -> Example:
    """Adds those of the spans that touch no existing one."""
    for span in spans:
        if all(span.end <= other.start or other.end <= span.start for other in example.spans):
            example.spans.append(span)
    return example


def matches(pattern: re.Pattern[str], text: str, label: str) -> list[Span]:
    return [Span(*match.span(), label) for match in pattern.finditer(text)]


SENTENCE_END = re.compile(r"(?<=[a-z)\]]{3}[.?!])\s+(?=[A-ZÁÉÍÓÚ])|\n\s*\n")


def split(example: Example, size: int) -> Iterator[Example]:
    """Cuts a document at sentence ends into parts of at least `size` characters."""
    at = 0
    cuts = [match.end() for match in SENTENCE_END.finditer(example.text)]
    for cut in [*cuts, len(example.text)]:
        if (cut - at < size and cut < len(example.text)) or any(s.start < cut < s.end for s in example.spans):
            continue
        spans = [Span(s.start - at, s.end - at, s.label) for s in example.spans if at <= s.start < cut]
        if example.text[at:cut].strip():
            yield Example(example.text[at:cut].rstrip(), spans, example.rest, example.document)
        at = cut


def save(path: Path, examples: Iterable[Example]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text("".join(json.dumps(vars(example)) + "\n" for example in examples))


def load(path: Path) -> list[Example]:
    with path.open() as lines:
        return [Example(**{**row, "spans": [Span(*span) for span in row["spans"]]}) for row in map(json.loads, lines)]
