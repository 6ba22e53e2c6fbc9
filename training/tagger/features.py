"""Calls the product's TypeScript for hashes, tokens and features, so that none is written twice."""

import subprocess
import tempfile
from pathlib import Path

import numpy as np

from .examples import Example, save
from .paths import TRAINING, WORK

FEATURE_COUNT = 13
ROW, SHAPE, GAP, GRAMS = 0, 1, 2, 3
SHAPES, GAPS, GRAM_BUCKETS = 80, 5, 1 << 15


def _run(*arguments: str | Path) -> None:
    subprocess.run(["npx", "tsx", TRAINING / "featurise.ts", *arguments], check=True, cwd=TRAINING)


def hashes(words: list[str]) -> np.ndarray:
    with tempfile.TemporaryDirectory() as name:
        folder = Path(name)
        (folder / "words").write_text("\n".join(words))
        _run("hash", folder / "words", folder / "out")
        return np.fromfile(folder / "out", np.uint32)


def tokens(examples: list[Example]) -> np.ndarray:
    """One row a token: its example's index, its start, its end, then its features."""
    with tempfile.TemporaryDirectory() as name:
        folder = Path(name)
        save(folder / "examples", examples)
        _run("tokens", WORK / "lexicon.bin", folder / "examples", folder / "out")
        return np.fromfile(folder / "out", np.int32).reshape(-1, 3 + FEATURE_COUNT)
