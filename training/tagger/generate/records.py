"""Made-up tables, JSON, YAML and XML, with and without people in them."""

import random

from ..examples import Example, Piece, from_pieces
from .templates import fill

PERSON_FIELDS = [
    ("name|full_name|customer|employee|patient|owner|contact|author|assignee|manager|client|user|fullName", "{person}"),
    ("name|patient|employee|student|member|attendee|Nom|nombre|Kunde", "{anyform}"),
    ("first_name|firstName|given|first|forename|Vorname|prénom", "{given}"),
    ("last_name|lastName|surname|family|last|Nachname|apellido", "{family}"),
]
OTHER_FIELDS = [
    ("id|no|qty|score|age|amount|total|salary|hours", "{number}"),
    ("team|department|dept|unit|group", "{team}"),
    ("role|title|position|job", "{Job}"),
    ("city|location|office|site|town", "{city}"),
    ("country|region", "{country}"),
    ("company|vendor|employer|supplier|customer|name", "{company}"),
    ("product|tool|service|name|system", "{product}"),
    ("date|start|created|dob|due", "{date}"),
    ("email|mail", "{email}"),
    ("phone|tel|mobile", "{phone}"),
    ("ref|account|order", "{code}"),
    (
        "status|plan|tier|level|colour",
        "<Active|open|Closed|Gold|silver|basic|Premium|Pending|High|Green|Brown|true|N/A>",
    ),
    ("item|name|category|type", "<{Nameword_noun}|{Document}|{defined}|{identifier}>"),
    ("note|comment|task|subject", "<{Clause}|{Task}|{Topic}>"),
    ("address|street", "{street}"),
    ("diagnosis|condition|dx", "{condition}"),
    ("medication|drug|rx", "{drug}"),
]


def _joined(cells: list[list[Piece]], joint: str, before: str = "", after: str = "") -> list[Piece]:
    inner = [piece for cell in cells for piece in [(joint, None), *cell]][1:]
    return [(before, None), *inner, (after, None)]


def _table(names: list[str], values: list[str]) -> list[Piece]:
    joint, before, after = random.choice(
        [
            (",", "", ""),
            (";", "", ""),
            ("\t", "", ""),
            (" | ", "| ", " |"),
            (", ", "", ""),
            ('","', '"', '"'),
            ("   ", "", ""),
        ]
    )
    header: list[list[Piece]] = [[(name, None)] for name in names]
    rows = [header] * (random.random() < 0.8) + [[fill(v) for v in values] for _ in range(random.randint(1, 4))]
    return _joined([_joined(row, joint, before, after) for row in rows], "\n")


def _keyed(names: list[str], values: list[str]) -> list[Piece]:
    opening, closing, joint, before, after = random.choice(
        [
            ('"{}":"', '"', ",", "{", "}"),
            ('"{}": "', '"', ", ", "[{", "}]"),
            ('"{}": "', '"', ",\n  ", "{\n  ", "\n}"),
            ("{}: '", "'", ", ", "const row = { ", " };"),
            ("'{}': '", "'", ", ", "{", "}"),
            ("{}: ", "", "\n", "", ""),
            ("{}: ", "", ", ", "", ""),
            ("{}=", "", " ", "", ""),
            ('{}="', '"', ", ", "Record(", ")"),
            ("<{}>", "</{}>", "\n", "", ""),
        ]
    )
    pairs = zip(names, values, strict=True)
    cells = [[(opening.format(name), None), *fill(value), (closing.format(name), None)] for name, value in pairs]
    return _joined(cells, joint, before, after)


def record() -> Example:
    fields = random.sample(OTHER_FIELDS, random.randint(1, 3))
    for_people = random.choice([[], PERSON_FIELDS[:1], PERSON_FIELDS[:1], PERSON_FIELDS[1:2], PERSON_FIELDS[2:]])
    at = random.choice([0, 0, 1, len(fields)])
    fields[at:at] = for_people
    spell = random.choice([str, str, str.title, str.upper])
    names = [spell(random.choice(options.split("|"))) for options, _ in fields]
    return from_pieces(random.choice([_table, _keyed])(names, [value for _, value in fields]), "NO_PERSON")
