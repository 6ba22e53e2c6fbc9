"""Labels the unlabelled corpora with a BERT name tagger. Run: python -m tagger.teacher"""

import re
from collections.abc import Iterator

import torch
from transformers import AutoModelForTokenClassification, AutoTokenizer

from .corpora import unlabelled
from .examples import Example, Span, rewrite, save
from .paths import WORK

TEACHER = "dslim/bert-base-NER"
SURE, DOUBT = 0.9, 0.1
WORD = re.compile(r"[^\W\d_]+")
INNER_CAPITAL = re.compile(r"[^.!?\s]\s+[A-ZÀ-Ý][\w.]")


class Teacher:
    def __init__(self) -> None:
        self.tokenizer = AutoTokenizer.from_pretrained(TEACHER)
        model = AutoModelForTokenClassification.from_pretrained(TEACHER).eval()
        self.person = [model.config.label2id[tag] for tag in ("B-PER", "I-PER")]
        self.model = torch.ao.quantization.quantize_dynamic(
            model, {torch.nn.Linear: torch.ao.quantization.per_channel_dynamic_qconfig}
        )

    @torch.inference_mode()
    def chances(self, texts: list[str]) -> Iterator[dict[int, float]]:
        """For each text, the chance of a person's name at each offset where a word piece starts."""
        batch = self.tokenizer(texts, padding=True, truncation=True, return_offsets_mapping=True, return_tensors="pt")
        offsets = batch.pop("offset_mapping").tolist()
        chances = self.model(**batch).logits.softmax(-1)[..., self.person].sum(-1).tolist()
        for places, row in zip(offsets, chances, strict=True):
            yield {start: chance for (start, end), chance in zip(places, row, strict=True) if end}


def settle(example: Example, chances: dict[int, float], treebank: bool) -> None:
    proper = [span for span in example.spans if span.label == "UNKNOWN"]
    given = [span for span in example.spans if span.label == "PERSON"]
    spans: list[Span] = []
    for word in WORD.finditer(example.text):
        if any(span.start <= word.start() < span.end for span in given):
            continue
        chance = chances.get(word.start(), 0.0)
        is_proper = any(span.start <= word.start() < span.end for span in proper)
        if chance > (0.6 if is_proper else SURE) and (is_proper or not treebank):
            if spans and spans[-1].label == "PERSON" and example.text[spans[-1].end : word.start()] in (" ", "-", "'"):
                spans[-1] = spans[-1]._replace(end=word.end())
            else:
                spans.append(Span(*word.span(), "PERSON"))
        elif chance > (DOUBT / 5 if is_proper else DOUBT):
            spans.append(Span(*word.span(), "MAYBE_PERSON"))
    example.spans = sorted(given + spans)


def main() -> None:
    teacher = Teacher()
    for reader in unlabelled.READERS:
        treebank = reader in unlabelled.TREEBANKS
        examples = [rewrite(e, lambda text, label: "Alex" if label == "PERSON" else text) for e in reader()]
        # The teacher is slow and finds little in text without capitals, so it sees only the rest.
        chosen = [e for e in examples if (e.spans if treebank else INNER_CAPITAL.search(e.text.replace("Alex", "")))]
        chosen.sort(key=lambda example: len(example.text))
        for at in range(0, len(chosen), 16):
            batch = chosen[at : at + 16]
            for example, chances in zip(batch, teacher.chances([e.text for e in batch]), strict=True):
                settle(example, chances, treebank)
        save(WORK / "taught" / f"{reader.__name__}.jsonl", examples)
        print(reader.__name__, len(chosen), "of", len(examples), flush=True)


if __name__ == "__main__":
    main()
