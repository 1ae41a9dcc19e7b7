"""Turns the phonemes of one sentence into sound.

Kokoro gives each token a duration in steps of two frames. A token's steps hold the sound of the
token after it, so the pause at a punctuation mark starts in the phoneme before the mark.
"""

import re
from dataclasses import dataclass
from functools import lru_cache

import numpy as np
import openvino as ov
from cache import CACHE, SPEECH, model_inputs
from stretch import CARRIERS, LONE_SOUND, sustain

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
# A sound after a tilde is given a steady middle, and two frames of that last for this long.
STRETCH_STEPS, STRETCH_SECONDS = 3, 0.45
# A word, or the pause of a gap.
WORD = "[^ |,:….?!]+|…"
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


@dataclass
class Plan:
    """What is known of a sentence before any sound is made. Its lists hold positions of tokens."""

    phonemes: str
    lead_in: int
    inputs: list[np.ndarray]
    context: np.ndarray
    starts: np.ndarray
    marks: list[int]
    held: list[int]
    stretched: list[int]
    lone_sound: bool

    def middle(self, token: int) -> int:
        """The first of the two frames that a stretched sound dwells on."""
        return (self.starts[token - 1] + self.starts[token]) // 2 - 1

    def end(self) -> int:
        """The frame at which the last sound ends. The rest of the word that carries a lone sound is cut off."""
        return self.middle(self.stretched[0]) + 2 if self.lone_sound else self.starts[len(self.phonemes) - 1]

    def frames(self) -> np.ndarray:
        """The moments of the decoder's output that the vocoder is given, closer together where a sound is held."""
        starts = self.starts
        first = starts[self.lead_in] - MARGIN_BEFORE if self.lead_in else max(0, starts[1] - 2 * MARGIN_BEFORE)
        last = min(self.end() + MARGIN_AFTER, starts[-1] - 2)
        lengths = np.full(last, SPEECH["slowdown"])
        for token in self.held:
            lengths[starts[token - 1] : starts[token]] = SPEECH["slowdown"] * HOLD
        for middle in map(self.middle, self.stretched):
            lengths[middle : middle + 2] = STRETCH_SECONDS * RATE / FRAME / 2
        clock = np.concatenate([[0], np.cumsum(lengths[first:])])
        return np.interp(np.arange(clock[-1]), clock, np.arange(first, last + 1))

    def pauses(self) -> list[tuple[int, np.ndarray]]:
        """Each silence that is added at a mark, and the frame that it goes before."""
        return [(self.starts[mark + 1] - 3, pause(self.phonemes[mark - 1])) for mark in self.marks if mark > self.lead_in]


@lru_cache(16)
def plan_sentence(sentence: str, take: int) -> Plan:
    """A short sentence alone gets English vowels, so it is said after a lead-in that is cut off."""
    # The model gives the very first sound no time of its own, so it can't be stretched without a lead-in.
    needs_lead_in = len(sentence) < SPEECH["leadInBelow"] or "~" in sentence[:2]
    lead_in = f"{SPEECH['leadIns'][take]} " if needs_lead_in else ""
    if lone := re.fullmatch(LONE_SOUND, sentence):
        sentence = CARRIERS[lone.lastgroup].format(lone[lone.lastgroup])
    stretched = [token - count for count, token in enumerate(token_positions("~", lead_in + sentence))]
    phonemes = lead_in + sentence.replace("~", "")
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
    for token in stretched:
        steps[token - 1] = max(steps[token - 1], STRETCH_STEPS)
    starts = 2 * np.concatenate([[0], np.cumsum(steps)]).astype(int)
    return Plan(phonemes, len(lead_in), [tokens, style, steps[None]], context, starts, marks, held, stretched, bool(lone))


def word_times(sentence: str, take: int) -> list[float]:
    """The seconds at which each word of the untrimmed sentence starts, and then at which the last one ends."""
    plan = plan_sentence(sentence, take)
    said = plan.phonemes[plan.lead_in :]
    # The first token's steps hold the silence before the sentence too.
    moments = [max(plan.starts[plan.lead_in + word.start()], plan.starts[1] - 3) for word in re.finditer(WORD, said)]
    frames, pauses = plan.frames(), plan.pauses()
    return [
        float(np.searchsorted(frames, moment) * FRAME + sum(len(added) for at, added in pauses if at < moment)) / RATE
        for moment in [*moments, plan.end()]
    ]


def say(sentence: str, take: int) -> np.ndarray:
    plan = plan_sentence(sentence, take)
    starts, style = plan.starts, plan.inputs[1]
    pitch, energy = (curve.ravel() for curve in prosody([*plan.inputs, plan.context]).to_tuple())
    for mark in plan.marks:
        silence(pitch, energy, starts[mark - 1] + 6, starts[mark + 1])
    if sentence.endswith("?"):
        # The voice says a question exactly like a statement.
        last_sound = starts[len(plan.phonemes) - 1]
        pitch *= np.interp(np.arange(len(pitch)), [last_sound - 8, last_sound + 10], [1, SPEECH["questionRise"]])
    features = decoder([*plan.inputs, pitch[None, None], energy[None, None]])[0]

    frames = plan.frames()
    sound = vocoder([style, pitch[np.round(frames).astype(int)][None, None], slow_down(features, frames)])[0].ravel()
    # The vocoder clicks as it starts and stops.
    sound[:FRAME] = sound[-FRAME:] = 0
    for token in plan.stretched:
        start, end = np.searchsorted(frames, plan.middle(token) + np.array([0, 2])) * FRAME
        sound[start:end] = sustain(sound[start:end], plan.phonemes[token - 1], RATE)
    if plan.lone_sound:
        sound *= np.interp(np.arange(len(sound)), [end - 6 * FRAME, end], [1, 0])

    for frame, added in reversed(plan.pauses()):
        sound = np.insert(sound, np.searchsorted(frames, frame) * FRAME, added)
    return sound


def pause(mark: str) -> np.ndarray:
    return np.zeros(int(SPEECH["pauses"][mark] * RATE), np.float32)
