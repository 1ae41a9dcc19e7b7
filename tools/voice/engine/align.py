"""Finds when each word of a finished clip starts.

The model times the words within a sentence. Each sentence was then trimmed, so its start is found in the sound.
"""

import numpy as np
import soundfile
from cache import SPEECH
from kokoro import word_times

STEPS_PER_SECOND = 100
AUDIBLE_DB = -35
# How long a sentence takes to fade, with the margins that trimming leaves.
FADE_SECONDS = 0.15


def onsets(sound: np.ndarray, rate: int) -> np.ndarray:
    """The seconds at which sound begins: at first, and after each silence as long as one between sentences."""
    step = rate // STEPS_PER_SECOND
    power = (sound[: len(sound) // step * step].reshape(-1, step) ** 2).mean(axis=1)
    audible = np.flatnonzero(power > power.max() * 10 ** (AUDIBLE_DB / 10)) * step / rate
    return audible[np.diff(audible, prepend=-np.inf) > SPEECH["pauses"]["."]]


def clip_times(sentences: list[tuple[str, int]], file: str) -> list[float]:
    """The seconds at which each word and each gap starts, and then the length of the clip."""
    sound, rate = soundfile.read(file)
    starts = onsets(sound, rate)
    times, clock = [], 0.0
    for sentence, take in sentences:
        if len(sentence) > 1:
            planned = np.array(word_times(sentence, take))
            *words, end = planned - planned[0] + starts[np.abs(starts - clock).argmin()]
            times += words
            clock = end + FADE_SECONDS
        else:
            times.append(clock)
        clock += SPEECH["pauses"][sentence[-1]]
    length = len(sound) / rate
    return np.minimum(np.maximum.accumulate([*times, length]), length).tolist()
