"""Trains the network on the drawn rounds. Run: python -m tagger.train NAME --minutes 30"""

import argparse
import itertools
import random
import time
from collections.abc import Iterator

import numpy as np
import torch
from torch import Tensor
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from .features import FEATURE_COUNT, ROW
from .labels import CLASSES, HEALTH, bits
from .lexicon import LIST_COUNT
from .mix import OPEN_BIT
from .network import Tagger
from .paths import WORK

BATCH_TOKENS = 2500
ANYTHING = bits(CLASSES)
NAME_BITS = bits(["PERSON_START", "PERSON", "PLACE", "NAME", "ADDRESS", "DRUG"])


def read_round(number: int) -> dict[str, np.ndarray]:
    return dict(np.load(WORK / "rounds" / f"{number}.npz"))


def medical_rows(row_count: int) -> np.ndarray:
    """The words that are health terms in a fair share of the places where a corpus takes a view."""
    health, other = np.zeros(row_count), np.zeros(row_count)
    for data in map(read_round, range(2)):
        rows, targets = data["features"][:, ROW], data["targets"]
        health += np.bincount(rows[targets & ~bits(HEALTH) == 0], minlength=row_count)
        other += np.bincount(rows[targets & bits(HEALTH) == 0], minlength=row_count)
    return health > 0.15 * other


def batches(data: dict[str, np.ndarray], medical: np.ndarray) -> Iterator[tuple[Tensor, Tensor]]:
    """Texts of much the same length, with an empty row at each end as in the product."""
    features, targets = data["features"], data["targets"].copy()
    targets[(targets & OPEN_BIT > 0) & medical[features[:, ROW]]] |= bits(HEALTH)
    _, starts, lengths = np.unique(data["example"], return_index=True, return_counts=True)
    groups: list[list[int]] = [[]]
    for index in np.argsort(lengths + np.random.rand(len(lengths))):
        if (len(groups[-1]) + 1) * (lengths[index] + 2) > BATCH_TOKENS and groups[-1]:
            groups.append([])
        groups[-1].append(index)
    random.shuffle(groups)
    for group in groups:
        steps = np.arange(-1, lengths[group].max() + 1)
        inside = (steps >= 0) & (steps < lengths[group, None])
        places = (starts[group, None] + steps) * inside
        batch = features[places].reshape(len(group), -1, FEATURE_COUNT) * inside[..., None]
        yield torch.from_numpy(batch).long(), torch.from_numpy(np.where(inside, targets[places] & ANYTHING, ANYTHING))


def loss_of(model: Tagger, facts: Tensor, features: Tensor, targets: Tensor) -> Tensor:
    # Forgetting words, names most of all, teaches the network to read spelling and context.
    is_name = targets & ~NAME_BITS == 0
    rows = features[..., ROW] * (torch.rand(targets.shape) > torch.where(is_name, 0.07, 0.015))
    unique, inverse = rows.unique(return_inverse=True)
    known = facts[unique].float()
    # Made-up names all come from the word lists, which must not become a shortcut.
    known[:, -LIST_COUNT:] *= torch.rand(len(unique), 1) > 0.5
    known *= torch.nn.functional.dropout(torch.ones(8, known.shape[1]), 0.2)[torch.randint(8, (len(unique),))]
    words = torch.nn.functional.embedding(inverse, model.encoder(known))
    scores = model.reader(words, model.reader.sum_grams(features), features)
    allowed = (targets[..., None] >> torch.arange(len(CLASSES))) & 1 > 0
    return (scores.logsumexp(-1) - scores.masked_fill(~allowed, -1e4).logsumexp(-1)).sum() / BATCH_TOKENS


def main() -> None:
    parser = argparse.ArgumentParser()
    parser.add_argument("name")
    parser.add_argument("--minutes", type=float, default=30)
    parser.add_argument("--hidden", type=int, default=80)
    parser.add_argument("--rate", type=float, default=3e-3)
    parser.add_argument("--start", help="the name of a run to continue from")
    parser.add_argument("--first-round", type=int, default=0)
    options = parser.parse_args()
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    facts = torch.from_numpy(np.load(WORK / "facts.npy"))
    medical = medical_rows(len(facts))
    model = Tagger(facts.shape[1], options.hidden)
    if options.start:
        model.load_state_dict(torch.load(WORK / f"{options.start}.pt"))
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.95))
    optimiser = torch.optim.AdamW(model.parameters(), betas=(0.9, 0.98), weight_decay=0.05, fused=True)
    began, step, progress = time.time(), 0, 0.0
    for number in itertools.count(options.first_round):
        losses = []
        drawn = len(list((WORK / "rounds").iterdir()))
        for features, targets in batches(read_round(number % drawn), medical):
            step += 1
            progress = (time.time() - began) / (60 * options.minutes)
            if progress >= 1:
                break
            optimiser.param_groups[0]["lr"] = options.rate * min(step / 60, 1, 1.5 * (1 - progress) + 0.01)
            loss = loss_of(model, facts, features, targets)
            optimiser.zero_grad()
            loss.backward()
            torch.nn.utils.clip_grad_norm_(model.parameters(), 1.0)
            optimiser.step()
            losses.append(loss.item())
            if step % 8 == 0:
                average.update_parameters(model)
        torch.save((average.module if step > 1500 else model).state_dict(), WORK / f"{options.name}.pt")
        print(f"round {number}: loss {np.mean(losses):.4f} at {progress:.0%}", flush=True)
        if progress >= 1:
            break


if __name__ == "__main__":
    main()
