"""The network's classes, and which of them each training label allows.

Corpora label different things, so a token's target is a set of classes and the loss rewards any of them.
"""

# The runtime reads the first seven by position. PLACE and NAME (any other proper name) only help learning.
CLASSES = ["O", "PERSON_START", "PERSON", "ADDRESS", "CONDITION", "DRUG", "PROCEDURE", "PLACE", "NAME"]
HEALTH = ["CONDITION", "DRUG", "PROCEDURE"]
THING = ["O", "PLACE", "NAME"]

ALLOWED = {
    "O": ["O"],
    "PERSON": ["PERSON"],  # a span's first token becomes PERSON_START
    "ADDRESS": ["ADDRESS"],
    "CONDITION": ["CONDITION"],
    "DRUG": ["DRUG"],
    "PROCEDURE": ["PROCEDURE"],
    "PLACE": ["PLACE"],
    "ORG": ["NAME"],
    "THING": THING,
    "SITE": ["PLACE", "NAME", "ADDRESS"],
    "MAYBE_ADDRESS": [*THING, "ADDRESS"],
    "MAYBE_HEALTH": [*THING, *HEALTH],
    "MAYBE_PERSON": [*THING, "PERSON_START", "PERSON"],
    "UNKNOWN": CLASSES,
    # These two also allow the health classes on medical words, which their corpora leave unlabelled.
    "GENERAL": ["O"],
    "NO_PERSON": THING,
}
OPEN_TO_HEALTH = {"GENERAL", "NO_PERSON"}


def bits(classes: list[str]) -> int:
    return sum(1 << CLASSES.index(name) for name in classes)
