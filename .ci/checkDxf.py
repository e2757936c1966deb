"""Reads the app's DXF with ezdxf, which shares no code with it."""
import io
import pathlib
import subprocess
import unittest

from ezdxf import recover

WRITER = pathlib.Path(__file__).with_name("writeSampleDxf.mjs")


def read(unit_system):
    written = subprocess.check_output(["node", "--no-warnings", WRITER, unit_system])
    return recover.read(io.BytesIO(written))


METRIC, METRIC_AUDIT = read("metric")
IMPERIAL, IMPERIAL_AUDIT = read("imperial")


def on_layer(document, entity_type, layer):
    return document.modelspace().query(f'{entity_type}[layer=="{layer}"]')


def first_wall_length(document):
    wall = on_layer(document, "LINE", "WALLS")[0]
    return wall.dxf.start.distance(wall.dxf.end)


def room_names():
    return [text.plain_text().replace("\N{ZERO WIDTH SPACE}", "") for text in on_layer(METRIC, "TEXT", "ROOM-NAMES")]


class DxfTest(unittest.TestCase):
    def test_the_audit_finds_no_errors_and_makes_no_fixes(self):
        for audit in (METRIC_AUDIT, IMPERIAL_AUDIT):
            self.assertEqual([entry.message for entry in audit.errors + audit.fixes], [])

    def test_a_wall_of_4_m_is_4000_mm(self):
        self.assertAlmostEqual(first_wall_length(METRIC), 4000, places=2)

    def test_a_wall_of_4_m_is_157_48_inches(self):
        self.assertAlmostEqual(first_wall_length(IMPERIAL), 157.48, places=2)

    def test_the_dimension_of_that_wall_measures_4000(self):
        self.assertAlmostEqual(on_layer(METRIC, "DIMENSION", "DIMENSIONS")[0].get_measurement(), 4000, places=2)

    def test_swedish_and_russian_are_unharmed(self):
        self.assertIn("Kök Кухня", room_names())

    def test_control_codes_in_a_name_stay_text(self):
        self.assertIn("5%%d ^J \\U+0041", room_names())

    def test_an_l_shaped_room_is_not_mirrored(self):
        corners = [(round(x), round(y)) for x, y in on_layer(METRIC, "LWPOLYLINE", "ROOMS")[0].vertices()]
        self.assertEqual(corners, [(0, 0), (4000, 0), (4000, -2000), (3000, -2000), (3000, -3500), (0, -3500)])


unittest.main()
