"""Builds the vocabulary and all that is known of each word. Run: python -m tagger.lexicon

The network squeezes each word's thousand numbers into a few dozen, and only those ship.
"""

import json
from collections import Counter

import msgpack
import numpy as np
from spacy.strings import hash_string
from wordfreq import get_frequency_dict

from . import word_lists
from .examples import load
from .features import hashes
from .paths import CORPORA, VECTORS, WORK
from .word_lists import WORD, spacy_table, words_of

SIZE = 640_000
# Each source of vectors, with the dimensions kept of the lower-case and of the capitalised spelling.
SOURCES = {
    "en_core_web_lg-3.8.0": (256, 0),  # its spellings share a vector
    "en_core_web_lg-3.5.0": (112, 160),
    "de_core_news_lg-3.8.0": (24, 96),
    "fr_core_news_md-3.8.0": (24, 48),
    "es_core_news_md-3.8.0": (24, 48),
}
LIST_COUNT = 5  # the last columns say which word lists hold the word
SPECIAL = ["<code>", "<placeholder>", "1999", *("0" * length for length in range(1, 9))]


def _keys(source: str) -> dict[int, int]:
    return msgpack.unpackb((VECTORS / source / "vocab" / "key2row").read_bytes(), strict_map_key=False)


def word_lists_in_order() -> list[set[str]]:
    pools = word_lists.name_pools().values()
    given, family = (words_of(name for pool in pools for name in pool[part]) for part in (0, 1))
    return [given, family, *map(words_of, (word_lists.cities(), word_lists.drugs(), word_lists.conditions()))]


def choose_words(lists: list[set[str]]) -> list[str]:
    """Words by how many sources know them and how early those list them. Names count for more."""
    merit: Counter[str] = Counter()
    for source in SOURCES:
        keys = _keys(source)
        strings = [s for s in json.loads((VECTORS / source / "vocab" / "strings.json").read_text()) if s.isalpha()]
        known = {s.lower() for s in strings if hash_string(s) in keys}
        for word in known:
            merit[word] += (1.5 if source.startswith("en") else 0.6) - len(word) / 40
    for language, weight in {"en": 1.0, "de": 0.4, "fr": 0.6, "es": 0.6}.items():
        for rank, word in enumerate(get_frequency_dict(language)):
            merit[word] += weight * (4 if rank < 60_000 else 1 if rank < 200_000 else 0.3)
    for language in ("it", "pt", "nl", "pl", "sv", "tr", "ru", "id", "vi", "cs", "ar", "el"):
        merit.update(dict.fromkeys(list(get_frequency_dict(language))[:2500], 3))
    for words in lists:
        merit.update(dict.fromkeys(words, 0.7))
    symbols = Counter(c for path in CORPORA.iterdir() for e in load(path) for c in e.text if not c.isalnum())
    marks = [c * n for c, count in symbols.items() if count > 5 and not c.isspace() for n in (1, 2)]
    return SPECIAL + marks + [word for word, _ in merit.most_common() if WORD.fullmatch(word)][:SIZE]


def _vectors(source: str, spellings: list[list[str]], size: int) -> np.ndarray:
    keys, table = _keys(source), np.load(VECTORS / source / "vocab" / "vectors")
    rows = np.array([next((keys[h] for h in map(hash_string, forms) if h in keys), -1) for forms in spellings])
    table /= np.linalg.norm(table, axis=1, keepdims=True) + 1e-9
    sample = table[rows[rows >= 0][::8]]
    variance, axes = np.linalg.eigh(np.cov(sample.T))
    reduced = (table - sample.mean(0)) @ (axes[:, -size:] / variance[-size:] ** 0.35).astype(np.float32)
    reduced = (reduced / reduced.std()).astype(np.float16)
    return np.column_stack([reduced[rows], np.full(len(rows), 2, np.float16)]) * (rows >= 0)[:, None]


def _statistics(words: list[str]) -> np.ndarray:
    """How common each spelling is, and its Brown cluster."""
    columns = []
    for language in ("en", "de", "es"):
        table = spacy_table(f"{language}_lexeme_prob")
        lower, title, upper = (
            np.array([table.get(spell(word), -20) for word in words]) for spell in (str.lower, str.title, str.upper)
        )
        columns += [(lower + 20) / 2, (title + 20) / 2, (upper + 20) / 2, title - lower]
    for language in ("en", "de", "fr", "es"):
        table = get_frequency_dict(language)
        columns.append(np.log10([table.get(word, 1e-9) for word in words]) + 9)
    clusters = spacy_table("en_lexeme_cluster")
    for spell, count in ((str.title, 40), (str.lower, 24)):
        found = np.array([int(clusters.get(spell(word), 0)) & 0x3FF for word in words])
        columns += [3.0 * (found == cluster) for cluster, _ in Counter(found[found > 0]).most_common(count)]
    return np.column_stack([column.astype(np.float16) for column in columns])


def ordinary_words() -> list[str]:
    """Common words that are written in lower case at least a third as often as with a capital."""
    words = []
    for language, floor, margin in (("en", -14.5, 1.1), ("de", -11.5, 0), ("es", -11.5, 0)):
        table = spacy_table(f"{language}_lexeme_prob")
        common = (w for w, chance in table.items() if chance > floor and w.isalpha() and w.islower())
        words += [word for word in common if table.get(word.title(), -20) - table[word] < margin]
    return words


def main() -> None:
    lists = word_lists_in_order()
    chosen = choose_words(lists)
    keys, first = np.unique(hashes(chosen), return_index=True)  # of two words with one hash, the better stays
    words = ["", *(chosen[index] for index in first)]  # row 0 is the unknown word
    parts = []
    for source, (lower, title) in SOURCES.items():
        parts.append(_vectors(source, [[w] if title else [w, w.title(), w.upper()] for w in words], lower))
        if title:
            parts.append(_vectors(source, [[w.title(), w.upper()] for w in words], title))
    flags = np.array([[2 * (word in members) for members in lists] for word in words], np.float16)
    facts = np.column_stack([*parts, _statistics(words), flags])
    facts[0] = 0
    np.save(WORK / "facts.npy", facts)
    (WORK / "words.json").write_text(json.dumps(words))
    keys.tofile(WORK / "lexicon.bin")
    np.unique(hashes(ordinary_words())).tofile(WORK / "ordinary-words.bin")
    print(facts.shape)


if __name__ == "__main__":
    main()
