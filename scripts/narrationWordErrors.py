"""Word errors of narration, as openai/whisper-base hears it.

    pip install torch transformers soundfile scipy jiwer
    npx tsx bench/narration.bench.mts .cache/narration
    python scripts/narrationWordErrors.py .cache/narration

Each sentence is cut from the MP3 by its own timing, so a wrong timing shows as errors too.
"""

import json
import sys
from pathlib import Path

import jiwer
import soundfile
from scipy.signal import resample_poly
from transformers import WhisperForConditionalGeneration, WhisperProcessor

MODEL = "openai/whisper-base"
MODEL_RATE = 16_000

processor = WhisperProcessor.from_pretrained(MODEL)
model = WhisperForConditionalGeneration.from_pretrained(MODEL)


def transcribe(samples, rate: int) -> str:
    audio = processor(resample_poly(samples, MODEL_RATE, rate), sampling_rate=MODEL_RATE, return_tensors="pt")
    tokens = model.generate(audio.input_features, language="en", task="transcribe")
    return processor.batch_decode(tokens, skip_special_tokens=True)[0]


written, heard = [], []
for recording in sorted(Path(sys.argv[1]).glob("*.mp3")):
    samples, rate = soundfile.read(recording, dtype="float32")
    for line in json.loads(recording.with_suffix(".json").read_text(encoding="utf-8")):
        sentence = samples[int(line["startSeconds"] * rate) : int(line["endSeconds"] * rate)]
        written.append(processor.tokenizer.normalize(line["text"]))
        heard.append(processor.tokenizer.normalize(transcribe(sentence, rate)))

result = jiwer.process_words(written, heard)
print(jiwer.visualize_alignment(result, show_measures=False))
print(f"Word errors: {result.wer:.1%} of {sum(map(len, result.references))} words in {len(written)} sentences")
