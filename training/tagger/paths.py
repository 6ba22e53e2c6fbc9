"""Where training reads and writes. Nothing under WORK belongs in the repository."""

import os
from pathlib import Path

TRAINING = Path(__file__).resolve().parent.parent
WORK = Path(os.environ.get("TAGGER_WORK", TRAINING.parent / ".cache" / "tagger"))
RAW = WORK / "raw"
VECTORS = WORK / "vectors"
CORPORA = WORK / "corpora"
