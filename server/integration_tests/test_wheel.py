from zipfile import ZipFile

import pytest

from integration_tests.support.installation import SERVER_DIRECTORY

SOURCE_DIRECTORY = SERVER_DIRECTORY / "src"


@pytest.fixture
def packaged_names(wheel_path):
    with ZipFile(wheel_path) as wheel:
        return {name for name in wheel.namelist() if ".dist-info/" not in name}


def test_wheel_holds_only_the_product_package(packaged_names):
    assert {name.split("/")[0] for name in packaged_names} == {"waxwing"}


@pytest.mark.parametrize("pattern", ["templates/*.html", "static/*", "artwork/*/*.svg", "migrations/versions/*.py"])
def test_wheel_holds_every_data_file(packaged_names, pattern):
    expected_names = {path.relative_to(SOURCE_DIRECTORY).as_posix() for path in SOURCE_DIRECTORY.rglob(pattern)}

    assert expected_names
    assert expected_names <= packaged_names
