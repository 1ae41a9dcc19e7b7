"""Turns the phonemes of one sentence into sound.

Kokoro gives each token a duration in steps of two frames. A token's steps hold the sound of the
token after it, so the pause at a punctuation mark starts in the phoneme before the mark.
"""

import re

import numpy as np
import openvino as ov
from cache import CACHE, SPEECH, model_inputs

RATE = 24000
FRAME = 300
SILENT_ENERGY = -9.2
SILENT_PITCH = 2
FADE_STEPS = 5
LONG_SOUND = "(?<=[ˈ*])[aeiouɛɔ](?=[^aeiouɛɔSʃʦʣ][aeiou])|[Sʃ]|ll|mm|nn|ff|vv|rɾ|.ː"
WORD_PHONEMES = 14
# A lone word holds its long vowel, its double S, or its only sound. Any vowel after a star is held.
HELD_IN_WORD = "(?<=ˈ)[aeiouɛɔ](?=[^aeiouɛɔSʃʦʣ][aeiou])|S|(?<= ˈ).(?=\\.$)"
HOLD = 1.4
# Frames that the vocoder is given before the first phoneme, and from the start of the last one.
MARGIN_BEFORE, MARGIN_AFTER = 8, 26
# Every length of sentence compiles its own kernels, and keeping them all takes gigabytes.
ONE_CORE = {"INFERENCE_NUM_THREADS": 1, "ENABLE_CPU_PINNING": False, "CPU_RUNTIME_CACHE_CAPACITY": 300}

timing, prosody, decoder, vocoder = (
    ov.Core().compile_model(CACHE / f"{stage}.xml", "CPU", ONE_CORE)
    for stage in ["timing", "prosody", "decoder", "vocoder"]
)


def token_positions(pattern: str, phonemes: str) -> list[int]:
    return [match.start() + 1 for match in re.finditer(pattern, phonemes)]


def silence(pitch: np.ndarray, energy: np.ndarray, start: int, end: int) -> None:
    """Left alone, this voice runs through punctuation, and hums if it is given time there."""
    energy[start:end] = np.maximum(SILENT_ENERGY, 4 - 1.7 * np.arange(end - start))
    energy[end - 1] = -3
    pitch[start + 4 : end] = SILENT_PITCH


def slow_down(curves: np.ndarray, frames: np.ndarray) -> np.ndarray:
    """Stretching the decoder's output keeps the vowels pure; longer durations make them glide."""
    before = frames.astype(int)
    share = (frames - before).astype(np.float32)
    return curves[..., before] * (1 - share) + curves[..., before + 1] * share


def frames_to_say(first: int, last: int, held: list[slice]) -> np.ndarray:
    """The moments of the decoder's output that the vocoder is given, closer together where a sound is held."""
    lengths = np.full(last, SPEECH["slowdown"])
    for sound in held:
        lengths[sound] = SPEECH["slowdown"] * HOLD
    clock = np.concatenate([[0], np.cumsum(lengths[first:])])
    return np.interp(np.arange(clock[-1]), clock, np.arange(first, last + 1))


def say(sentence: str, take: int) -> np.ndarray:
    """A short sentence alone gets English vowels, so it is said after a lead-in that is cut off."""
    lead_in = f"{SPEECH['leadIns'][take]} " if len(sentence) < SPEECH["leadInBelow"] else ""
    phonemes = lead_in + sentence
    tokens, style = model_inputs(phonemes.replace("|", ",").replace("*", "ˈ"))
    marks = token_positions("[|,:…] ", phonemes)

    [steps], context = timing([tokens, style, np.ones(1, np.float32)]).to_tuple()
    # Double consonants must be plainly long for a child who is learning to hear them.
    for double in token_positions("S|ll|mm|nn|ff|vv|rɾ", phonemes):
        steps[double - 1] += 1
    for double in token_positions("ː", phonemes):
        steps[double - 2 : double] += 1
    held = token_positions(r"(?<=\*).", phonemes)
    if len(sentence) < WORD_PHONEMES:
        held += token_positions(HELD_IN_WORD, phonemes)
        # A lone word has no context to tell "ala" from "alla", so its long sounds are longer still.
        for long in token_positions(LONG_SOUND, phonemes):
            steps[long - 1] += long > len(lead_in)
    for mark in marks:
        steps[mark - 1 : mark + 2] = FADE_STEPS, 6 if phonemes[mark - 1] in ":…" else 3, 2
    starts = 2 * np.concatenate([[0], np.cumsum(steps)]).astype(int)

    pitch, energy = (curve.ravel() for curve in prosody([tokens, style, steps[None], context]).to_tuple())
    for mark in marks:
        silence(pitch, energy, starts[mark - 1] + 6, starts[mark + 1])
    if sentence.endswith("?"):
        # The voice says a question exactly like a statement.
        last_sound = starts[len(phonemes) - 1]
        pitch *= np.interp(np.arange(len(pitch)), [last_sound - 8, last_sound + 10], [1, SPEECH["questionRise"]])
    features = decoder([tokens, style, steps[None], pitch[None, None], energy[None, None]])[0]

    first = starts[len(lead_in)] - MARGIN_BEFORE if lead_in else max(0, starts[1] - 2 * MARGIN_BEFORE)
    last = min(starts[len(phonemes) - 1] + MARGIN_AFTER, len(pitch) - 2)
    frames = frames_to_say(first, last, [slice(starts[token - 1], starts[token]) for token in held])
    sound = vocoder([style, pitch[np.round(frames).astype(int)][None, None], slow_down(features, frames)])[0].ravel()
    # The vocoder clicks as it starts and stops.
    sound[:FRAME] = sound[-FRAME:] = 0

    for mark in reversed([mark for mark in marks if mark > len(lead_in)]):
        middle = np.searchsorted(frames, starts[mark + 1] - 3) * FRAME
        sound = np.insert(sound, middle, pause(phonemes[mark - 1]))
    return sound


def pause(mark: str) -> np.ndarray:
    return np.zeros(int(SPEECH["pauses"][mark] * RATE), np.float32)
