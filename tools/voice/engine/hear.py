"""Worker: reads one job a line, {files}, and answers with what Whisper hears when they are played in a row.

With {timed: true} it answers, for each file, with the words heard in it and the second at which each starts.
"""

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
ALIGNMENT_STEP = RATE // 50
AUDIBLE_SHARE = 0.02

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


def read_clip(file: str) -> np.ndarray:
    sound, rate = soundfile.read(file, dtype="float32")
    return np.pad(signal.resample_poly(sound, RATE, rate), (SILENCE_BEFORE, SILENCE_AFTER))


def fill_windows(files: list[str]) -> list[list[np.ndarray]]:
    """Whisper always works on 30 s, so clips share a window. None is split between two."""
    windows = []
    for clip in map(read_clip, files):
        if windows and sum(map(len, windows[-1])) + len(clip) <= FILLED_SECONDS * RATE:
            windows[-1].append(clip)
        else:
            windows.append([clip])
    return windows


def recognise(sound: np.ndarray) -> tuple[ctranslate2.StorageView, list[int]]:
    """The encoded sound, and the tokens heard in it."""
    features = spectrogram(np.pad(sound, (0, WINDOW_SECONDS * RATE)))[None, :, : WINDOW_SECONDS * 100]
    encoded = whisper.encode(ctranslate2.StorageView.from_array(np.ascontiguousarray(features)))
    [result] = whisper.generate(
        encoded,
        [[*tokenizer.sot_sequence, tokenizer.no_timestamps]],
        beam_size=1,
        suppress_tokens=suppressed,
    )
    return encoded, result.sequences_ids[0]


def hear(clips: list[np.ndarray]) -> str:
    return tokenizer.decode(recognise(np.concatenate(clips))[1]).strip()


def time_words(clips: list[np.ndarray]) -> list[list[tuple[str, float]]]:
    sound = np.concatenate(clips)
    encoded, tokens = recognise(sound)
    [result] = whisper.align(encoded, tokenizer.sot_sequence, [tokens], min(len(sound), WINDOW_SECONDS * RATE) // 160)
    first_steps = dict(reversed(result.alignments))
    # Whisper counts a silence as part of the next word, so a start moves on to where there is sound.
    audible = np.flatnonzero(np.abs(sound) > np.abs(sound).max() * AUDIBLE_SHARE)
    edges = np.cumsum([0, *map(len, clips)])
    heard, token = [[] for _ in clips], 0
    for word, word_tokens in zip(*tokenizer.split_to_word_tokens(tokens)):
        start = audible[min(np.searchsorted(audible, first_steps[token] * ALIGNMENT_STEP), len(audible) - 1)]
        token += len(word_tokens)
        clip = np.searchsorted(edges, start, "right") - 1
        if re.search(r"\w", word):
            heard[clip].append((word, (start - edges[clip] - SILENCE_BEFORE) / RATE))
    return heard


for line in sys.stdin:
    job = json.loads(line)
    windows = fill_windows(job["files"])
    if job.get("timed"):
        answer = [words for clips in windows for words in time_words(clips)]
    else:
        answer = [hear(clips) for clips in windows]
    print(json.dumps(answer), flush=True)
