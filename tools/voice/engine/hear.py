"""Worker: reads one job a line, {files}, and answers with what Whisper hears when they are played in a row."""

import json
import re
import sys

import ctranslate2
import numpy as np
import soundfile
from cache import CACHE
from faster_whisper.feature_extractor import FeatureExtractor
from faster_whisper.tokenizer import Tokenizer
from scipy import signal
from tokenizers import Tokenizer as Vocabulary

RATE = 16000
WINDOW_SECONDS, FILLED_SECONDS = 30, 28
SILENCE_BEFORE, SILENCE_AFTER = RATE // 5, RATE * 7 // 10

size = sys.argv[1]
whisper = ctranslate2.models.Whisper(str(CACHE / f"whisper-{size}"), compute_type="int8", intra_threads=1)
spectrogram = FeatureExtractor(feature_size=whisper.n_mels)
vocabulary = Vocabulary.from_file(str(CACHE / f"whisper-{size}" / "tokenizer.json"))
tokenizer = Tokenizer(vocabulary, multilingual=True, task="transcribe", language="it")
# Without digits, Whisper spells numbers out as the texts do.
suppressed = [-1, *(token for token in range(tokenizer.eot) if re.search(r"\d", tokenizer.decode([token])))]
if size == "small":
    # After the token "isce" this model writes language tags and starts again, so it must spell it in parts.
    suppressed.append(vocabulary.token_to_id("isce"))


def fill_windows(files: list[str]) -> list[np.ndarray]:
    """Whisper always works on 30 s, so clips share a window. None is split between two."""
    windows = []
    for file in files:
        sound, rate = soundfile.read(file, dtype="float32")
        clip = np.pad(signal.resample_poly(sound, RATE, rate), (SILENCE_BEFORE, SILENCE_AFTER))
        if windows and len(windows[-1]) + len(clip) <= FILLED_SECONDS * RATE:
            windows[-1] = np.concatenate([windows[-1], clip])
        else:
            windows.append(clip)
    return windows


def hear(sound: np.ndarray) -> str:
    features = spectrogram(np.pad(sound, (0, WINDOW_SECONDS * RATE)))[None, :, : WINDOW_SECONDS * 100]
    [result] = whisper.generate(
        ctranslate2.StorageView.from_array(np.ascontiguousarray(features)),
        [[*tokenizer.sot_sequence, tokenizer.no_timestamps]],
        beam_size=1,
        suppress_tokens=suppressed,
    )
    return tokenizer.decode(result.sequences_ids[0]).strip()


for line in sys.stdin:
    print(json.dumps([hear(window) for window in fill_windows(json.loads(line)["files"])]), flush=True)
