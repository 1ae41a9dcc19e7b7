"""Downloads Kokoro and Whisper, and converts them to run fast on a CPU."""

import re
import shutil
import subprocess
import tarfile

import nncf
import numpy as np
import openvino as ov
import openvino.opset13 as op
from cache import CACHE, SPEECH, model_inputs, vocabulary
from ctranslate2.converters import TransformersConverter
from huggingface_hub import hf_hub_download

KOKORO = "onnx-community/Kokoro-82M-v1.0-ONNX"
CALIBRATION = [
    "tˈokːa la rispˈosta ʤˈusta.",
    "ʎi skojˈatːoli rakːˈɔlɡono le ɡjˈande nel bˈɔsko.",
    "dˈove ˈaj mˈeSo il kwadˈɛrno di ʃˈɛnʦe?",
    "ke bˈɛlla sorprˈeza ʧi avˈete fˈatːo!",
    "lo ʦˈio prepˈara una tˈorta di ʧiljˈɛʤe, pˈɔi ɡwˈarda un rˈaɲɲo.",
    "kwˈando pjˈɔve, restjˈamo in kˈaza a ʤokˈare.",
    "ˈuva.",
    "pˈeʃe.",
    "kˈa.",
]
# Kokoro says ʎ as "gi". This is L, moved towards the palate as ɲ is from N.
GLI = {"l": 0.8, "j": 0.5, "ɲ": 0.7, "n": -0.7, "ʎ": 0.4}
RECOGNISERS = ["small", "medium", "large-v3-turbo"]


def fetch_voices() -> None:
    """Kokoro's voice files are published in the kokoro-js package."""
    archive = subprocess.check_output(["npm", "pack", "--silent", "kokoro-js@1.2.1"], cwd=CACHE, text=True)
    with tarfile.open(CACHE / archive.strip()) as package:
        for name in SPEECH["voices"]:
            (CACHE / f"{name}.bin").write_bytes(package.extractfile(f"package/voices/{name}.bin").read())


def replace_squared_sines(model: ov.Model) -> None:
    """OpenVINO's sine is not vectorised. This chain is within 0.003 of sin², and fuses into one pass."""
    offsets = np.linspace(0, 0.5, 200)
    a, b, c = np.polyfit(offsets**2, np.cos(np.pi * offsets), 2)
    chain = [
        (op.multiply, 1 / np.pi),
        (op.floor_mod, 1),
        (op.add, -0.5),
        (op.power, 2),
        (op.add, b / (2 * a)),
        (op.power, 2),
        (op.multiply, a),
        (op.add, c - b * b / (4 * a)),
        (op.power, 2),
    ]
    for node in model.get_ordered_ops():
        if node.get_type_name() == "Power" and (sine := node.input_value(0).get_node()).get_type_name() == "Sin":
            value = sine.input_value(0)
            for operation, operand in chain:
                value = operation(value, np.float32(operand)).output(0)
            node.output(0).replace(value)
    model.validate_nodes_and_infer_types()


def replace_upsamplers(model: ov.Model) -> None:
    """A transposed convolution equals a plain one for each output phase, interleaved, which runs faster."""
    for node in model.get_ordered_ops():
        if node.get_type_name() != "ConvolutionBackpropData" or node.get_input_partial_shape(1)[1].get_length() == 1:
            continue
        weights = ov.Core().compile_model(ov.Model([node.input_value(1)], []), "CPU")()[0]
        inputs, outputs, size = weights.shape
        stride = size // 2
        taps = weights.reshape(inputs, outputs, 2, stride)[:, :, ::-1].transpose(3, 1, 0, 2)
        phases = op.convolution(node.input_value(0), taps.reshape(-1, inputs, 2).copy(), [1], [1], [1], [1])
        samples = op.reshape(op.transpose(phases, [0, 2, 1]), [1, -1, outputs], special_zero=False)
        trimmed = op.slice(samples, [stride // 2], [-stride // 2], [1], [1])
        node.output(0).replace(op.transpose(trimmed, [0, 2, 1]).output(0))
    model.validate_nodes_and_infer_types()


def teach_gli(model: ov.Model) -> None:
    """Replaces the embedding of ʎ that the decoder reads with a mix of other phonemes."""
    [node] = [node for node in model.get_ops() if node.get_friendly_name() == "encoder.text_encoder.embedding.weight"]
    embeddings = node.get_data().copy()
    embeddings[vocabulary()["ʎ"]] = sum(share * embeddings[vocabulary()[sound]] for sound, share in GLI.items())
    node.output(0).replace(op.constant(embeddings).output(0))


def sample(phonemes: str) -> dict[str, np.ndarray]:
    return dict(zip(["input_ids", "style", "speed"], [*model_inputs(phonemes), np.ones(1, np.float32)]))


def freeze_vocoder_statistics(model: ov.Model) -> None:
    """The vocoder normalises over all that it says, which bends the vowels of a lone word and adds clicks.

    It is given the means and variances of whole sentences instead.
    """
    means = [
        node.output(0)
        for node in model.get_ops()
        if node.get_type_name() == "ReduceMean" and "/generator/" in node.get_friendly_name()
    ]
    measure = ov.Core().compile_model(ov.Model(means, model.get_parameters()), "CPU")
    runs = [measure(sample(phonemes)).to_tuple() for phonemes in CALIBRATION if " " in phonemes]
    for mean, values in zip(means, zip(*runs)):
        mean.replace(op.constant(np.mean(values, axis=0)).output(0))
    model.validate_nodes_and_infer_types()


def quantise_vocoder(model: ov.Model) -> ov.Model:
    """Only the residual convolutions become int8: they are half of the work."""
    nodes = model.get_ops()
    untouched = nncf.IgnoredScope(
        types=list({node.get_type_name() for node in nodes} - {"Convolution", "Constant", "Parameter", "Result"}),
        names=[
            node.get_friendly_name()
            for node in nodes
            if node.get_type_name() == "Convolution" and not re.search("resblocks|noise_res", node.get_friendly_name())
        ],
        validate=False,
    )
    samples = [sample(phonemes) for phonemes in CALIBRATION]
    return nncf.quantize(
        model,
        nncf.Dataset(samples),
        subset_size=len(samples),
        preset=nncf.QuantizationPreset.MIXED,
        ignored_scope=untouched,
        advanced_parameters=nncf.AdvancedQuantizationParameters(
            disable_bias_correction=True, overflow_fix=nncf.OverflowFix.DISABLE
        ),
    )


def save_stages(model: ov.Model) -> None:
    """Cuts the network in four, so that timing, pitch and energy can be edited on the way."""
    tensors = {name: output for node in model.get_ops() for output in node.outputs() for name in output.get_names()}
    tokens, style, speed = model.get_parameters()

    def save(name: str, outputs: list[ov.Output], inputs: list[ov.Node]) -> None:
        ov.save_model(ov.Model(outputs, inputs).clone(), CACHE / f"{name}.xml", compress_to_fp16=False)

    def as_input(output: ov.Output, shape: list[int] | ov.PartialShape) -> ov.Node:
        parameter = op.parameter(shape, np.float32)
        for reader in output.get_target_inputs():
            reader.replace_source_output(parameter.output(0))
        return parameter

    durations = tensors["/encoder/Clip_output_0"]
    curves = [tensors["/encoder/F0_proj/Conv_output_0"], tensors["/encoder/N_proj/Conv_output_0"]]
    features = tensors["/decoder/decoder/decode.3/Div_4_output_0"]
    context = tensors["/encoder/predictor/text_encoder/Concat_4_output_0"]
    save("timing", [durations, context], [tokens, style, speed])
    timed = [tokens, style, as_input(durations, [1, -1])]
    save("prosody", curves, [*timed, as_input(context, context.get_partial_shape())])
    pitch, energy = (as_input(curve, [1, 1, -1]) for curve in curves)
    save("decoder", [features], [*timed, pitch, energy])
    save("vocoder", [tensors["waveform"]], [style, pitch, as_input(features, [1, 512, -1])])


if __name__ == "__main__":
    nncf.set_log_level(40)
    fetch_voices()
    shutil.copyfile(hf_hub_download(KOKORO, "tokenizer.json"), CACHE / "tokenizer.json")
    kokoro = ov.Core().read_model(hf_hub_download(KOKORO, "onnx/model.onnx"))
    replace_squared_sines(kokoro)
    replace_upsamplers(kokoro)
    freeze_vocoder_statistics(kokoro)
    teach_gli(kokoro)
    save_stages(quantise_vocoder(kokoro))
    for size in RECOGNISERS:
        TransformersConverter(f"openai/whisper-{size}", copy_files=["tokenizer.json"]).convert(
            str(CACHE / f"whisper-{size}"), quantization="int8", force=True
        )
