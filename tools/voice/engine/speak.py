"""Worker: reads one job a line, {file, sentences: [[phonemes, take]]} or {file, recording}, and writes its clip.

It answers with the times of the clip's words, or null for a recording. A job with {keep: true} is only timed.
"""

import hashlib
import json
import os
import sys

import av
import numpy as np
import pyloudnorm
import soundfile
from align import clip_times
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


def write(clip: np.ndarray, file: str, stretched: bool) -> None:
    """A lone word or a stretched sound has no context to be guessed from, so it gets more bits."""
    mp3 = SETTINGS["mp3"]
    fine = stretched or len(clip) < mp3["fineBelowSeconds"] * RATE
    frame = av.AudioFrame.from_ndarray(level(clip).astype(np.float32)[None], "fltp", "mono")
    frame.sample_rate = RATE
    with av.open(DRAFT, "w", options={"id3v2_version": "0"}) as output:
        stream = output.add_stream(
            "libmp3lame",
            mp3["rate"],
            layout="mono",
            bit_rate=1000 * mp3["fineKbps" if fine else "kbps"],
            options={"abr": "1", "cutoff": str(mp3["cutoffHz"]), "compression_level": "2"},
        )
        output.mux([*stream.encode(frame), *stream.encode()])
    DRAFT.replace(file)


SENTENCES.mkdir(exist_ok=True)
for line in sys.stdin:
    job = json.loads(line)
    sentences = job.get("sentences", [])
    if not job.get("keep"):
        clip = synthesise(sentences) if sentences else read_recording(job["recording"])
        write(clip, job["file"], any("~" in sentence for sentence, _ in sentences))
    print(json.dumps(clip_times(sentences, job["file"]) if sentences else None), flush=True)
