"""A two-layer BiLSTM over words, whose knowledge of each word comes from a look-up table."""

import torch
from torch import Tensor, nn

from .features import GAP, GAPS, GRAM_BUCKETS, GRAMS, SHAPE, SHAPES
from .labels import CLASSES

WORD_SIZE = 48
GRAM_SIZE = 24


class WordEncoder(nn.Module):
    """Squeezes a word's facts into its row of the table. It runs at export only, so its size costs users nothing."""

    def __init__(self, fact_count: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(nn.Linear(fact_count, 256), nn.GELU(), nn.Linear(256, WORD_SIZE), nn.Tanh())

    def forward(self, facts: Tensor) -> Tensor:
        return self.layers(facts * 0.5)


class Reader(nn.Module):
    def __init__(self, hidden: int) -> None:
        super().__init__()
        self.grams = nn.EmbeddingBag(GRAM_BUCKETS, GRAM_SIZE, mode="sum")
        self.shapes = nn.Embedding(SHAPES, 16)
        self.gaps = nn.Embedding(GAPS, 8)
        nn.init.normal_(self.grams.weight, std=0.02)
        nn.init.normal_(self.shapes.weight, std=0.5)
        nn.init.normal_(self.gaps.weight, std=0.5)
        size = WORD_SIZE + GRAM_SIZE + 24
        # Mixes word and shape before the recurrence: "bill" and "Bill" share a row.
        self.blend = nn.Sequential(nn.Linear(size, 128), nn.ReLU(), nn.Linear(128, size))
        self.first = nn.LSTM(size, hidden, batch_first=True, bidirectional=True)
        self.second = nn.LSTM(2 * hidden, hidden, batch_first=True, bidirectional=True)
        self.head = nn.Sequential(nn.Linear(2 * hidden + size, 64), nn.ReLU(), nn.Linear(64, len(CLASSES)))

    def drop(self, values: Tensor, share: float) -> Tensor:
        """Dropout with one mask for a whole text, which is cheaper and suits a recurrent network."""
        return values * nn.functional.dropout(torch.ones_like(values[:, :1]), share) if self.training else values

    def forward(self, words: Tensor, grams: Tensor, features: Tensor) -> Tensor:
        parts = [words, self.drop(grams, 0.25), self.shapes(features[..., SHAPE]), self.gaps(features[..., GAP])]
        inputs = torch.cat(parts, -1)
        inputs = self.drop(inputs + self.blend(inputs), 0.1)
        first = self.drop(self.first(inputs)[0], 0.15)
        second = self.drop(self.second(first)[0], 0.15)
        return self.head(torch.cat([first + second, inputs], -1))

    def sum_grams(self, features: Tensor) -> Tensor:
        return self.grams(features[..., GRAMS:].flatten(0, 1)).unflatten(0, features.shape[:2])


class Tagger(nn.Module):
    def __init__(self, fact_count: int, hidden: int) -> None:
        super().__init__()
        self.encoder = WordEncoder(fact_count)
        self.reader = Reader(hidden)
