"""Text in which little should be found: source code, and the words of languages that the corpora lack."""

import random
import re
import sysconfig
from functools import cache
from pathlib import Path

from wordfreq import get_frequency_dict

from ..examples import Example, Piece, from_pieces
from ..paths import TRAINING
from . import people

CREDIT = re.compile(
    r"(?i:copyright|author|thanks|contribut|written by|\(c\))|@\w+\.|\b[A-Z][a-z]+ (?:[A-Z]\. )?[A-Z][a-z]+\b"
)
PACKAGES = ["fastify", "undici", "pino", "zod", "pg", "ajv", "react-dom", "drizzle-orm"]
LANGUAGES = "it pt nl pl sv tr ru uk id vi cs ar el he hi ko ja zh fi hu ro da".split()


@cache
def _code_files() -> list[list[Path]]:
    modules = [TRAINING.parent / "node_modules" / package for package in PACKAGES]
    python = sorted(Path(sysconfig.get_path("stdlib")).glob("*.py"))
    others = ([path for module in modules for path in sorted(module.rglob(kind))[:60]] for kind in ("*.js", "*.md"))
    return [python, python, *([path for path in paths if path.is_file()] for paths in others)]


@cache
def _lines(path: Path) -> list[str]:
    return path.read_text(errors="ignore").splitlines() or [""]


def code() -> Example:
    lines = _lines(random.choice(random.choice(_code_files())))
    at = random.randrange(len(lines))
    text = "\n".join(lines[at : at + random.randint(2, 8)])[:300]
    return code() if CREDIT.search(text) or not text.strip() else Example(text, rest="NO_PERSON")


@cache
def _common_words(language: str) -> list[str]:
    return list(get_frequency_dict(language))[:6000]


def other_language() -> Example:
    language = random.choice(LANGUAGES)
    words = _common_words(language)
    joint = "" if language in ("ja", "zh") else " "
    first, second = (joint.join(words[int(len(words) ** random.random()) - 1] for _ in range(n)) for n in (5, 7))
    middle: list[Piece] = [(people.full(), "PERSON"), (" ", None)] if random.random() < 0.3 else []
    return from_pieces([(first.capitalize() + " ", None), *middle, (second + ".", None)], "NO_PERSON")
