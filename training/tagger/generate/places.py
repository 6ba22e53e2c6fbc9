"""Made-up addresses, places and companies from many countries."""

import random
import re
from functools import cache

from faker import Faker
from mimesis import Address
from mimesis.locales import Locale

from ..word_lists import cities
from .people import family

FAKER_LOCALES = """en_US en_US en_US en_US en_GB en_GB en_GB en_CA en_AU en_NZ en_IE en_IN de_DE de_DE de_AT de_CH fr_FR
fr_FR fr_CA fr_CH es_ES es_ES es_MX es_AR it_IT nl_NL nl_BE pt_PT pt_BR pl_PL cs_CZ sk_SK sl_SI hr_HR hu_HU ro_RO da_DK
sv_SE no_NO fi_FI el_GR id_ID zu_ZA""".split()
MIMESIS_LOCALES = "en en-gb en-au en-ca cs da de de-at es et fi fr hr hu is it nl no pl pt pt-br sv tr el".split()
STREET_KINDS = (
    "Road Street Avenue Lane Close Drive Way Court Place Terrace Crescent Gardens Rd St Ave Blvd Dr Ln".split()
)
UNITS = "Flat|Apt.|Apt|Apartment|Suite|Suite|Ste|Unit|Floor|Room|#|Building".split("|")


@cache
def _faker(locale: str) -> Faker:
    return Faker(locale, use_weighting=False)


@cache
def _mimesis(locale: str) -> Address:
    return Address(Locale(locale), seed=1)


def fake() -> Faker:
    return _faker(random.choice(FAKER_LOCALES))


def english() -> Faker:
    return _faker("en_US")


def city() -> str:
    return random.choice(cities()) if random.random() < 0.8 else fake().city()


def company() -> str:
    if random.random() < 0.5:
        name = random.choice([english(), fake()]).company()
        return company() if ", " in name else name  # "Adams, Boyd and Cole" can't be told from three people
    stem = random.choice([family(), english().word().title(), english().word().title() + english().word(), city()])
    kind = "Ltd|Inc.|LLC|Group|Systems|Bank|Health|Labs|Partners|Holdings|GmbH|& Co|Hospital|University|Foundation"
    return f"{stem} {random.choice(kind.split('|'))}"


def _number() -> str:
    return str(random.randint(1, 10 ** random.choice([1, 2, 2, 3, 3, 4, 5]))) + random.choice([""] * 15 + ["a", "B"])


def _unit() -> str:
    return f"{random.choice(UNITS)} {_number()}"


def street() -> str:
    source = _mimesis(random.choice(MIMESIS_LOCALES))
    name = random.choice([family(), city(), english().word().title()])
    line = random.choice(
        [
            lambda: fake().street_address(),
            lambda: fake().street_address(),
            source.address,
            lambda: f"{source.street_name()} {_number()}",
            lambda: f"{_number()} {random.choice(['', '', '', 'N ', 'West '])}{name} {random.choice(STREET_KINDS)}",
        ]
    )()
    luck = random.random()
    return f"{_number()} {line}" if luck < 0.18 else line.strip()  # forms often ask for the number twice


def postcode() -> str:
    return fake().postcode()


def _crossing() -> str:
    return " and ".join(random.sample([street(), random.choice([street, english().street_name])()], 2))


def address() -> str:
    luck = random.random()
    if luck < 0.05:
        return random.choice(["the corner of ", "the corner of ", "the junction of ", ""]) + _crossing()
    if luck < 0.2:
        return street()
    if luck < 0.5:
        whole = fake().address()
        return whole if random.random() < 0.45 else whole.replace("\n", random.choice([", ", ", ", " "]))
    if luck < 0.55:
        military = [english().military_ship() + " " + family(), english().military_apo(), english().military_dpo()]
        post = f"{random.choice(['APO', 'FPO', 'DPO'])} {english().military_state()} {english().postcode()}"
        box = f"{random.choice(['PO Box', 'P.O. Box', 'Postbox', 'Postfach'])} {_number()}, {city()} {postcode()}"
        return random.choice([random.choice(military) + random.choice(["\n", ", ", " "]) + post, box])
    region = random.choice([english().state_abbr(), english().state(), city(), english().country_code()])
    town = [city().upper() if random.random() < 0.12 else city(), region, english().country(), postcode()]
    town = [part for part, share in zip(town, (1, 0.5, 0.45, 0.75), strict=True) if random.random() < share]
    if random.random() < 0.3:
        town.insert(random.randrange(len(town)), town.pop())
    lines = [street(), _unit(), _unit()][: random.choice([1, 1, 1, 2, 2, 2, 3])]
    if random.random() < 0.15:
        lines.reverse()
    joints = random.choice([[", "], [", ", " "], [" "], ["\n"], ["\n", ", ", " "], ["\n", "\n ", " ", "\n\n"]])
    whole = "".join(part + random.choice(joints) for part in lines + town)
    return re.sub(r"[\s,]+$", "", whole)
