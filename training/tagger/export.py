"""Writes a trained run as the product's model folder. Run: python -m tagger.export FOLDER NAME"""

import shutil
import sys
from pathlib import Path

import numpy as np
import torch
from onnxruntime.quantization import QuantType, quantize_dynamic
from torch import Tensor, nn

from .features import FEATURE_COUNT, GRAMS, ROW
from .labels import CLASSES
from .network import Tagger
from .paths import WORK


class Shipped(nn.Module):
    """The network with both of its large tables in int8."""

    def __init__(self, model: Tagger, facts: Tensor) -> None:
        super().__init__()
        self.reader = model.reader
        words = torch.cat([model.encoder(part.float()) for part in facts.split(20_000)])
        grams = model.reader.grams.weight
        self.gram_scale = grams.abs().max().item() / 127
        self.words = nn.Buffer((words * 127).round().to(torch.int8))
        self.grams = nn.Buffer((grams / self.gram_scale).round().to(torch.int8))

    def forward(self, features: Tensor) -> Tensor:
        words = self.words[features[..., ROW]].float() / 127
        grams = self.grams[features[..., GRAMS:]].float().sum(2) * self.gram_scale
        return self.reader(words, grams, features).softmax(-1)[..., : CLASSES.index("PLACE")]


@torch.no_grad()
def main(name: str, folder: Path) -> None:
    facts = torch.from_numpy(np.load(WORK / "facts.npy"))
    weights = torch.load(WORK / f"{name}.pt")
    model = Tagger(facts.shape[1], hidden=weights["reader.first.weight_hh_l0"].shape[1])
    model.load_state_dict(weights)
    axes = {0: "windows", 1: "tokens"}
    torch.onnx.export(
        Shipped(model.eval(), facts).eval(),
        (torch.zeros(1, 8, FEATURE_COUNT, dtype=torch.int32),),
        WORK / "float.onnx",
        input_names=["features"],
        output_names=["chances"],
        dynamic_axes={"features": axes, "chances": axes},
        dynamo=False,
    )
    folder.mkdir(parents=True, exist_ok=True)
    # The reduced range keeps int8 sums from overflowing on processors without VNNI.
    quantize_dynamic(
        WORK / "float.onnx",
        folder / "tagger.onnx",
        op_types_to_quantize=["LSTM", "MatMul"],
        weight_type=QuantType.QInt8,
        per_channel=True,
        reduce_range=True,
    )
    for file in ("lexicon.bin", "ordinary-words.bin"):
        shutil.copy(WORK / file, folder)


if __name__ == "__main__":
    main(sys.argv[2], Path(sys.argv[1]))
