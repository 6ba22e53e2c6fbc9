"""Made-up people's names, in the ways that people write them."""

import random
import unicodedata
from functools import cache

from ..examples import Piece
from ..word_lists import LATIN, is_everyday, name_pools

PARTICLES = "van|van der|van den|de|de la|del|von|von der|di|da|dos|bin|binti|ibn|al|el|le|ter|ben|abu|du|zu".split("|")
PREFIXES = ["O'", "O’", "Mc", "Mac", "al-", "Al-", "El-", "d'", "D'", "De", "St. "]
TITLES = {
    "en": "Mr|Mr.|Mrs|Mrs.|Ms|Ms.|Miss|Dr|Dr.|Dr.|Prof.|Professor|Nurse|Judge|Sir|Officer|Rev.|Mx|Sister|Coach",
    "de": "Herr|Herrn|Frau|Frau|Dr.|Frau Dr.|Prof.|Herr Dr.",
    "fr": "M.|M.|Mme|Mme|Me|Mlle|Monsieur|Madame|MM.|Dr|Maître|Sir",
    "es": "Sr.|Sr.|Sra.|Sra.|Srta.|D.|Dña.|Don|Doña|Dr.|Dra.|señor|señora|Sres.",
}
# Syllable names that the packages hold only in their own scripts.
SYLLABLES = [
    ("Trần Lê Phạm Hoàng Huỳnh Võ Đặng Bùi Đỗ Ngô Dương Lý", "Văn Thị Minh Ngọc Đức Thu Quốc Hữu", " ",
     "Anh Lan Dũng Hà Hải Linh Tuấn Trang Phương Thảo Hùng Mai Nam Yến"),
    ("Kim Lee Park Choi Jung Kang Cho Yoon Jang Lim Han", "Min Ji Seo Hyun Soo Jae Eun Dong Sung", "-",
     "jun woo yeon ho hee jin young soo min"),
    ("Wang Li Zhang Liu Chen Yang Huang Zhao Wu Zhou Xu Sun Ma", "Xiao Wei Jian Yu Zhi Mei Hong Jia Qing", "",
     "ming ling hua jun ying feng wen long xin"),
]  # fmt: skip


@cache
def _pools(latin: bool) -> list[tuple[list[str], list[str]]]:
    return [pool for pool in name_pools().values() if bool(LATIN.fullmatch(pool[1][-1] + pool[0][0])) == latin]


def unaccented(text: str) -> str:
    return "".join(c for c in unicodedata.normalize("NFD", text) if not unicodedata.combining(c))


def _pick(names: list[str]) -> str:
    name = names[int(len(names) * random.random() ** (4 if len(names) > 50_000 else 1))]
    if is_everyday(name.lower(), -9.5) and random.random() < 0.8:  # "So" and "May" are seldom names
        return _pick(names)
    if random.random() < 0.06 and len(name) > 4:  # a name that no list holds
        other = random.choice(names)
        return name[: random.randint(3, len(name) - 1)] + other[-random.randint(3, 5) :].lower()
    return name.title() if name.isupper() else name


def given_and_family() -> tuple[str, str]:
    luck = random.random()
    pools = name_pools()
    english = [pools["census"], pools["census"], pools["en_US.names"], pools["en_GB.names"]]
    pool = random.choice(english if luck < 0.45 else _pools(latin=luck < 0.975))
    other = random.choice(_pools(latin=True)) if luck < 0.975 and random.random() < 0.15 else pool
    return _pick(pool[0]), _pick(other[1])


def given() -> str:
    return given_and_family()[0]


def family() -> str:
    return given_and_family()[1]


def _initials() -> str:
    letters = random.choices("AABCCDEFGHIJJKLMMNOPRSSTVW", k=random.choice([1, 1, 1, 2]))
    return random.choice(["{}.", "{}.", "{}"]).format(random.choice([".", ". "]).join(letters))


def _syllable_name() -> str:
    surnames, firsts, joint, seconds = random.choice(SYLLABLES)
    surname, first, second = (random.choice(part.split()) for part in (surnames, firsts, seconds))
    name = random.choice([f"{surname} {first}{joint}{second}"] * 2 + [f"{first}{joint}{second} {surname}"])
    return name if random.random() < 0.6 else unaccented(name)


def full() -> str:
    first, last = given_and_family()
    forms = [
        (60, lambda: f"{first} {last}"),
        (8, lambda: f"{first} {_initials()} {last}"),
        (6, lambda: f"{_initials()} {last}"),
        (2, lambda: f"{first} {_initials()}"),
        (5, lambda: f"{first} {given()} {last}"),
        (3, lambda: f"{first} {last} {family()}"),
        (3, lambda: f"{first} {last}-{family()}"),
        (2, lambda: f"{first}-{given()} {last}"),
        (5, lambda: f"{first} {random.choice(PARTICLES)} {last}"),
        (3, lambda: f"{first} {random.choice(PREFIXES)}{last}"),
        (1, lambda: f"{first} {last} {random.choice(['Jr', 'Sr', 'III', 'II'])}"),
        (1, lambda: f"{first} {last.upper()}"),
        (1, lambda: f"{last} {first}"),
        (3, _syllable_name),
    ]
    return random.choices([form for _, form in forms], [weight for weight, _ in forms])[0]()


def surname_first() -> str:
    first, last = given_and_family()
    return random.choice(
        [f"{last}, {first}", f"{last}, {first} {_initials()}", f"{last.upper()}, {first}", f"{last}, {first}".upper()]
    )


def bare() -> str:
    return random.choices([full, given, family], [5, 4, 1.8])[0]()


@cache
def _word_surnames() -> list[str]:
    return [name for name in name_pools()["census"][1][:12_000] if is_everyday(name.lower(), -12.5)]


def _word_surname() -> str:
    return random.choice(_word_surnames())


def titled(language: str = "en") -> list[Piece]:
    title = random.choice(TITLES[language].split("|"))
    name = random.choices([full, family, lambda: f"{_initials()} {family()}", _word_surname], [4, 7, 4, 1.5])[0]()
    return [(f"{title} ", None), (name, "PERSON")]


def mention(language: str = "en") -> list[Piece]:
    luck = random.random()
    if luck < 0.015:  # a peer is known by the title, so it counts as part of the name
        return [(f"{random.choice(['Lord', 'Lord', 'Lady', 'Lord Justice'])} {family()}", "PERSON")]
    if luck < (0.02 if language == "en" else 0.07):  # courts and case notes name people by their initials
        return [(_initials(), "PERSON")]
    return titled(language) if random.random() < (0.12 if language == "en" else 0.55) else [(bare(), "PERSON")]
