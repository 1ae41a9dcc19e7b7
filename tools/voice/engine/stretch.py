"""What a sound needs, besides time, to be held for half a second."""

import numpy as np
from scipy import signal

# Kokoro says nothing for a consonant alone, so a lone sound is cut from the start of a word.
LONE_SOUND = "(?:ˈ~(?P<vowel>.)|~(?P<consonant>.))[.?!]"
CARRIERS = {"vowel": "ˈ~{}pa.", "consonant": "~{}ˈala."}
TRILL_HZ = 25


def hiss_like(sound: np.ndarray) -> np.ndarray:
    """Noise with the sound's spectrum and power."""
    frequencies, power = signal.welch(sound, fs=2, nperseg=64)
    white = np.random.default_rng(0).standard_normal(len(sound))
    noise = np.convolve(white, signal.firwin2(65, frequencies, np.sqrt(power)), "same")
    return noise * sound.std() / noise.std()


def sustain(sound: np.ndarray, phoneme: str, rate: int) -> np.ndarray:
    """Held still, the vocoder repeats one frame, so a hiss turns into a buzz and an R stops rolling."""
    if phoneme in "sSʃf":
        share = signal.windows.tukey(len(sound), 0.1)
        return sound * np.sqrt(1 - share) + hiss_like(sound) * np.sqrt(share)
    if phoneme in "rɾ":
        beats = round(TRILL_HZ * len(sound) / rate)
        return sound * (1 - 0.85 * np.sin(np.linspace(0, beats * np.pi, len(sound))) ** 4)
    return sound
