"""Worker: reads one job a line, {file, sentences: [[phonemes, take]]} or {file, recording}, and writes its clip."""

import hashlib
import json
import os
import sys

import numpy as np
import pyloudnorm
import soundfile
from cache import CACHE, SETTINGS
from kokoro import RATE, pause, say
from scipy import signal

VOCODER_WHISTLE_HZ = 4800
PEAK = 0.89
SENTENCES = CACHE / "sentences"
# Each file is written here and then moved, so that stopping never leaves half of one.
DRAFT = CACHE / f"draft-{os.getpid()}.mp3"


def trim(sound: np.ndarray) -> np.ndarray:
    """Keeps what is within 45 dB of the loudest moment, and fades 30 ms beyond it on each side."""
    margin = RATE * 30 // 1000
    sound = np.pad(sound, margin)
    power = np.convolve(sound**2, np.ones(RATE // 100), "same")
    audible = np.flatnonzero(power > power.max() * 10**-4.5)
    kept = sound[max(0, audible[0] - margin) : audible[-1] + margin]
    return kept * signal.windows.tukey(len(kept), 2 * margin / len(kept))


def cached_sentence(sentence: str, take: int) -> np.ndarray:
    """Many texts share a sentence, and a correction seldom touches more than one."""
    key = json.dumps([sentence, take, SETTINGS["speech"]]).encode()
    file = SENTENCES / f"{hashlib.sha256(key).hexdigest()}.npy"
    if not file.exists():
        sound = trim(say(sentence, take)).astype(np.float16)
        with DRAFT.open("wb") as draft:
            np.save(draft, sound)
        DRAFT.replace(file)
    return np.load(file).astype(np.float32)


def synthesise(sentences: list[tuple[str, int]]) -> np.ndarray:
    """A sentence that is only a mark, as for a gap at the start, is only its pause."""
    parts = []
    for sentence, take in sentences:
        parts += [cached_sentence(sentence, take)] if len(sentence) > 1 else []
        parts.append(pause(sentence[-1]))
    return signal.lfilter(*signal.iirnotch(VOCODER_WHISTLE_HZ, 40, RATE), np.concatenate(parts[:-1]))


def read_recording(file: str) -> np.ndarray:
    sound, rate = soundfile.read(file, always_2d=True)
    return trim(signal.resample_poly(sound.mean(axis=1), RATE, rate))


def level(sound: np.ndarray) -> np.ndarray:
    loudness = pyloudnorm.Meter(RATE, block_size=0.1).integrated_loudness(sound)
    return sound * min(10 ** ((SETTINGS["lufs"] - loudness) / 20), PEAK / np.abs(sound).max())


SENTENCES.mkdir(exist_ok=True)
for line in sys.stdin:
    job = json.loads(line)
    clip = read_recording(job["recording"]) if "recording" in job else synthesise(job["sentences"])
    soundfile.write(
        DRAFT,
        signal.resample_poly(level(clip), SETTINGS["mp3Rate"], RATE),
        SETTINGS["mp3Rate"],
        compression_level=SETTINGS["mp3Compression"],
        bitrate_mode="VARIABLE",
    )
    DRAFT.replace(job["file"])
    print(json.dumps(job["file"]), flush=True)
