"""Fills the files in templates/. There, <a|b> is a choice, {slot} a value and {Slot} a capitalised one."""

import random
import re
from collections.abc import Callable
from functools import cache

from .. import word_lists
from ..examples import Example, Piece, from_pieces
from ..paths import TRAINING
from . import people, places
from .places import english, fake

CHOICE = re.compile(r"<([^<>]*)>")
SLOT = re.compile(r"\{(\w+)\}")
FILE_WORDS = "review notes cv report final draft v2 2024 invoice scan contract letter summary signed Q3 copy".split()
FILE_TYPES = "txt pdf docx xlsx csv pptx png md json".split()
PLACEHOLDERS = "PERSON PERSON PERSON EMAIL PHONE ADDRESS CONDITION TERM GOV_ID".split()


@cache
def lines(name: str) -> list[str]:
    return (TRAINING / "templates" / f"{name}.txt").read_text().replace("\\t", "\t").splitlines()


def _listed(name: str) -> str:
    return random.choice(lines(f"slots/{name}"))


@cache
def _eponymous_conditions() -> list[str]:
    """Short for "Addison's disease" and the like."""
    found = (re.fullmatch(r"(\w+'s) (?:disease|syndrome|thyroiditis)", term) for term in word_lists.conditions())
    return sorted({match[1].capitalize() for match in found if match})


def condition() -> str:
    if random.random() < 0.06:
        return random.choice(_eponymous_conditions()) + random.choice(["", "", " disease", " syndrome"])
    return _listed("common_condition") if random.random() < 0.6 else random.choice(word_lists.conditions())


def drug() -> str:
    name = _listed("common_drug") if random.random() < 0.5 else random.choice(word_lists.drugs())
    return name.capitalize() if random.random() < 0.15 else name


def filename(with_person: bool) -> list[Piece]:
    joint = random.choice("___--. ")
    spell = random.choice([str.lower, str.lower, str.title, str])
    words = [random.choice([*FILE_WORDS, *english().words(10)]) for _ in range(random.randint(1, 3))]
    parts: list[Piece] = [(spell(word), None) for word in words]
    if with_person:
        name = joint.join(
            random.sample(people.given_and_family(), 2) if random.random() < 0.2 else people.given_and_family()
        )
        parts.insert(random.choice([0, len(parts), 1]), (spell(people.unaccented(name)), "PERSON"))
    pieces = [piece for part in parts for piece in ((joint, None), part)][1:]
    return [*pieces, (f".{random.choice(FILE_TYPES)}", None)]


def _placeholder() -> str:
    token = f"{random.choice(PLACEHOLDERS)}_{random.randint(1, 12)}"
    return f"[{token}]" if random.random() < 0.85 else token


def _tool() -> str:
    """Software is often named like a person, so only the context can tell."""
    return _listed("product") if random.random() < 0.55 else random.choice([people.given, people.family])()


def _letters() -> str:
    letters = "".join(random.choices("aabcdeefghiiklmnoprstuxyz", k=random.randint(2, 8)))
    return random.choice([letters, letters, letters.upper(), english().word(), english().word().title()])


@cache
def _german_nouns() -> list[str]:
    table, pools = word_lists.spacy_table("de_lexeme_prob"), word_lists.name_pools().values()
    taken = {name for pool in pools for names in pool for name in names} | set(word_lists.cities())
    endings = (
        "ung",
        "ungen",
        "heit",
        "keit",
        "schaft",
        "tion",
        "nis",
        "tät",
        "ismus",
        "chen",
        "werk",
        "zeug",
        "mittel",
    )
    common = (word for word, chance in table.items() if chance > -16 and word.istitle() and word.isalpha())
    return [word for word in common if word not in taken and (len(word) > 11 or word.endswith(endings))]


def _code() -> str:
    shapes = ["####-######", "??-#####", "###-##-####", "#####", "v#.#.##", "#" * 13, "####"]
    makers = [english().uuid4, english().sha1, english().iban, english().credit_card_number, english().ipv4]
    return random.choice([random.choice(makers)(), english().bothify(random.choice(shapes), "ABCDEFGHKMPRT")])


def _date() -> str:
    return english().date(random.choice(["%d/%m/%Y", "%m/%d/%Y", "%Y-%m-%d", "%d %B %Y", "%B %d, %Y", "%b %d"]))


VALUES: dict[str, tuple[Callable[[], str], str | None]] = {
    "person": (people.full, "PERSON"),
    "given": (people.given, "PERSON"),
    "family": (people.family, "PERSON"),
    "bare": (people.bare, "PERSON"),
    "reversed": (people.surname_first, "PERSON"),
    "anyform": (lambda: random.choice([people.full, people.bare, people.surname_first])(), "PERSON"),
    "address": (places.address, "ADDRESS"),
    "street": (places.street, "ADDRESS"),
    "postcode": (places.postcode, "ADDRESS"),
    "city": (places.city, "PLACE"),
    "country": (lambda: english().country(), "PLACE"),
    "company": (places.company, "ORG"),
    "product": (lambda: _listed("product"), "THING"),
    "tool": (_tool, "THING"),
    "letters": (_letters, "THING"),
    "german_noun": (lambda: random.choice(_german_nouns()), "THING"),
    "genitive": (lambda: people.bare() + "s", "PERSON"),
    "team": (lambda: _listed("team"), "THING"),
    "condition": (condition, "CONDITION"),
    "foreign_condition": (lambda: _listed("foreign_condition"), "CONDITION"),
    "drug": (drug, "DRUG"),
    "procedure": (lambda: _listed("procedure_list"), "PROCEDURE"),
    "email": (lambda: random.choice([fake().free_email, fake().company_email])(), "THING"),
    "url": (lambda: english().url(), "THING"),
    "phone": (lambda: fake().phone_number(), None),
    "number": (lambda: str(random.randint(1, 10 ** random.randint(1, 3))), None),
    "year": (lambda: str(random.randint(1940, 2030)), None),
    "date": (_date, None),
    "time": (lambda: english().time(random.choice(["%H:%M", "%I:%M %p"])), None),
    "code": (_code, None),
    "identifier": (lambda: "_".join(english().words(random.randint(1, 3))), None),
    "placeholder": (_placeholder, None),
}
COMPOUNDS: dict[str, Callable[[], list[Piece]]] = {
    "name": people.mention,
    "titled": people.titled,
    "de": lambda: people.mention("de"),
    "fr": lambda: people.mention("fr"),
    "es": lambda: people.mention("es"),
    "filename": lambda: filename(with_person=True),
    "plain_filename": lambda: filename(with_person=False),
}


def slot(name: str) -> list[Piece]:
    key = name.lower()
    if key in VALUES:
        make, label = VALUES[key]
        return [(make(), label)]
    if key in COMPOUNDS:
        return COMPOUNDS[key]()
    (text, label), *rest = fill(_listed(key))
    return [(text[:1].upper() + text[1:] if name[0].isupper() else text, label), *rest]


def fill(template: str) -> list[Piece]:
    while CHOICE.search(template):
        template = CHOICE.sub(lambda choice: random.choice(choice[1].split("|")), template)
    parts = SLOT.split(re.sub(r"(?<=[^:\s])  (?=\S)", " ", template).strip(" ").replace("\\n", "\n"))
    return [piece for at, part in enumerate(parts) if part for piece in (slot(part) if at % 2 else [(part, None)])]


def from_file(name: str) -> Example:
    return from_pieces(fill(random.choice(lines(name))), "NO_PERSON")
