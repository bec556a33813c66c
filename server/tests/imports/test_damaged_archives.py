"""Seeded property tests: damage gives a specific errorCode or a preview, never a crash."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.imports.layers import build_layer, build_rectangle, overwrite_bytes, zip_layer

LAYER = build_layer(
    shapes=[[build_rectangle(), build_rectangle(9, 9, 5, 5)], None, [build_rectangle()]]
)
EXTREME_VALUES = [b"\x00" * 4, b"\xff" * 8, b"\x7f\xff\xff\xff", b"\xff\xff\xff\x7f", b"\xf0\x7f"]

run_seeded = settings(
    max_examples=80,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


@st.composite
def damage_bytes(draw, content):
    offsets = st.sampled_from(range(len(content)))
    replacements = st.binary(min_size=1, max_size=4) | st.sampled_from(EXTREME_VALUES)
    for offset, replacement in draw(st.lists(st.tuples(offsets, replacements), max_size=3)):
        content = overwrite_bytes(content, offset, replacement)
    return content[: draw(st.sampled_from([None, None, None, draw(offsets)]))]


@st.composite
def damage_member(draw):
    extension = draw(st.sampled_from(list(LAYER)))
    layer = LAYER | draw(st.sampled_from([{}, {"shx": None}]))
    return zip_layer(layer, **{extension: draw(damage_bytes(LAYER[extension]))})


def assert_clear_outcome(importer, content):
    job = importer.preview_zip(content)

    assert job["state"] in ("failed", "needsMapping", "previewReady")
    assert (job["state"] == "failed") == (job["errorCode"] is not None)
    assert job["errorCode"] != "processingFailed"


@run_seeded
@given(content=damage_bytes(zip_layer(LAYER)))
def test_damaged_zip_has_a_clear_outcome(importer, content):
    assert_clear_outcome(importer, content)


@run_seeded
@given(content=damage_member())
def test_damaged_member_has_a_clear_outcome(importer, content):
    assert_clear_outcome(importer, content)
