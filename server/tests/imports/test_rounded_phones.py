import pytest

from tests.imports.layers import FIELDS, build_layer, build_pnu, zip_layer


@pytest.mark.parametrize("field", [("PHONE", "F", 13, 2), ("PHONE", "N", 13, 0)])
def test_numeric_cell_in_scientific_notation_gives_no_number(importer, field):
    layer = build_layer([(build_pnu(1), 1055507777)], fields=[FIELDS[0], field])
    cell = f"{1055507777:13.{field[3]}f}".encode()
    content = zip_layer(layer, dbf=layer["dbf"].replace(cell, b" 1.05551e+009"))

    importer.import_zip(content)

    assert importer.list_stored_phones() == [None]
