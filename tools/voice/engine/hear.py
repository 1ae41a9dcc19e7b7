"""Worker: reads one job a line, {file, prompt, quick}, and answers with what Whisper hears in the clip."""

import json
import sys

import ctranslate2
import numpy as np
import soundfile
from cache import CACHE
from faster_whisper import WhisperModel
from faster_whisper.tokenizer import Tokenizer
from scipy import signal

RATE = 16000
# Whisper is trained on windows of 30 s. One that fits the clip costs a third as much, but errs more.
MIN_SECONDS, MAX_SECONDS, TAIL_SECONDS = 10, 30, 3
MAX_TOKENS = 256

whisper = WhisperModel(str(CACHE / "whisper"), device="cpu", compute_type="int8", cpu_threads=1)
tokenizer = Tokenizer(whisper.hf_tokenizer, multilingual=True, task="transcribe", language="it")
# After the token "isce" this model writes language tags and starts again, so it must spell it in parts.
SUPPRESSED = [-1, whisper.hf_tokenizer.token_to_id("isce")]

for line in sys.stdin:
    job = json.loads(line)
    sound, rate = soundfile.read(job["file"], dtype="float32")
    fitted = min(MAX_SECONDS, max(MIN_SECONDS, len(sound) // rate + TAIL_SECONDS))
    seconds = fitted if job["quick"] else MAX_SECONDS
    padded = np.pad(signal.resample_poly(sound, RATE, rate), (RATE // 5, seconds * RATE))
    window = np.ascontiguousarray(whisper.feature_extractor(padded)[None, :, : seconds * 100])
    prompt = whisper.get_prompt(tokenizer, tokenizer.encode(job["prompt"]), without_timestamps=True)
    [result] = whisper.model.generate(
        ctranslate2.StorageView.from_array(window),
        [prompt],
        beam_size=1,
        max_length=MAX_TOKENS,
        suppress_tokens=SUPPRESSED,
    )
    print(json.dumps(tokenizer.decode(result.sequences_ids[0]).strip()), flush=True)
