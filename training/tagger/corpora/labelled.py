"""Corpora whose names or health terms were labelled by people."""

import json
import re
from collections.abc import Iterator

from ..examples import Example, Span, from_pieces, split
from ..paths import RAW
from .formats import by_kind, conll, locate

CLASSIC = by_kind(PERSON="PER", PLACE="LOC", ORG="ORG")


def ewt() -> Iterator[Example]:
    return conll(RAW / "ewt", by_kind(PERSON="PER", SITE="LOC", ORG="ORG"), word=1, tag=2)


def wnut() -> Iterator[Example]:
    return conll(RAW / "wnut", by_kind(PERSON="person", SITE="location", ORG="corporation group"))


def btc() -> Iterator[Example]:
    return conll(RAW / "btc", CLASSIC)


def crossner() -> Iterator[Example]:
    people = "person researcher writer musicalartist politician scientist"
    bodies = "organisation university politicalparty band"
    return conll(RAW / "crossner", by_kind(PERSON=people, PLACE="location country", ORG=bodies))


def multiconer() -> Iterator[Example]:
    label = by_kind(
        PERSON="Artist Athlete Cleric OtherPER Politician Scientist SportsManager",
        PLACE="HumanSettlement",
        SITE="Facility Station OtherLOC",
        ORG="ORG PublicCorp PrivateCorp SportsGRP MusicalGRP",
        CONDITION="Disease Symptom",
        MAYBE_HEALTH="Medication/Vaccine MedicalProcedure",
    )
    return conll(RAW / "multiconer", label)


def germeval() -> Iterator[Example]:
    return conll(RAW / "germeval", by_kind(PERSON="PER", PLACE="LOC", ORG="ORG", UNKNOWN="PERpart"), word=1, tag=2)


def ler() -> Iterator[Example]:
    label = by_kind(PERSON="RR", MAYBE_PERSON="PER AN LIT", PLACE="LD ST", SITE="STR")
    return conll(RAW / "ler", label)


def docred() -> Iterator[Example]:
    for page in json.loads((RAW / "docred" / "dev_revised.json").read_text()):
        mentions = [mention for entity in page["vertexSet"] for mention in entity]
        for index, words in enumerate(page["sents"]):
            text, offsets = locate(words)
            found = {(*m["pos"], m["type"]) for m in mentions if m["sent_id"] == index}
            spans = [Span(offsets[first][0], offsets[last - 1][1], CLASSIC(kind)) for first, last, kind in found]
            yield Example(text, sorted(spans), document=page["title"])


def snips() -> Iterator[Example]:
    label = by_kind(
        PERSON="artist", PLACE="city country", MAYBE_PERSON="party_size_description playlist_owner playlist"
    )
    for path in sorted((RAW / "snips").iterdir()):
        (requests,) = json.loads(path.read_text(errors="ignore")).values()
        for request in requests:
            yield from_pieces((p["text"], label(p["entity"]) if "entity" in p else None) for p in request["data"])


def meddocan() -> Iterator[Example]:
    label = by_kind(
        PERSON="NOMBRE_SUJETO_ASISTENCIA NOMBRE_PERSONAL_SANITARIO", ADDRESS="CALLE", SITE="TERRITORIO PAIS"
    )
    for path in sorted((RAW / "meddocan").glob("*.ann")):
        rows = [line.split("\t")[1].split() for line in path.read_text().splitlines()]
        spans = [Span(int(start), int(end), label(kind)) for kind, start, end in rows]
        document = Example(path.with_suffix(".txt").read_text(), spans, "MAYBE_HEALTH", path.stem)
        for part in split(document, 100):
            if len(part.text) < 700 and (part.spans or len(part.text) % 4 == 0):  # the rest is much alike
                yield part


def _pubtator(name: str, rest: str) -> Iterator[Example]:
    (path,) = (RAW / name).iterdir()
    for block in path.read_text().strip().split("\n\n"):
        title, abstract, *notes = block.split("\n")
        rows = [row for row in (note.split("\t") for note in notes) if row[1].isdigit()]
        spans = [Span(int(row[1]), int(row[2]), "DRUG" if row[4] == "Chemical" else "CONDITION") for row in rows]
        text = " ".join(re.sub(r"^\d+\|[ta]\|", "", line) for line in (title, abstract))
        yield from split(Example(text, spans, rest, title.split("|")[0]), 120)


def cdr() -> Iterator[Example]:
    return _pubtator("cdr", "THING")


def ncbi() -> Iterator[Example]:
    # This corpus leaves drugs and many symptoms unlabelled.
    return _pubtator("ncbi", "NO_PERSON")


READERS = [ewt, wnut, btc, crossner, multiconer, germeval, ler, docred, snips, meddocan, cdr, ncbi]
