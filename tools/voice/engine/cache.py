"""Where the prepared models live, and the inputs that Kokoro takes."""

import json
from functools import cache
from pathlib import Path

import numpy as np

TOOL = Path(__file__).resolve().parents[1]
CACHE = TOOL.parents[1] / ".cache" / "voice"
SETTINGS = json.loads((TOOL / "settings.json").read_text("utf8"))
SPEECH = SETTINGS["speech"]


@cache
def vocabulary() -> dict[str, int]:
    return json.loads((CACHE / "tokenizer.json").read_text("utf8"))["model"]["vocab"]


@cache
def _styles() -> np.ndarray:
    """The blended voice: one style vector for each length of utterance."""
    return sum(
        share * np.fromfile(CACHE / f"{name}.bin", np.float32).reshape(-1, 1, 256)
        for name, share in SPEECH["voices"].items()
    )


def model_inputs(phonemes: str) -> list[np.ndarray]:
    """The tokens, with a boundary token at each end, and the style."""
    tokens = [0, *(vocabulary()[phoneme] for phoneme in phonemes), 0]
    return [np.array([tokens]), _styles()[len(phonemes) - 1]]
