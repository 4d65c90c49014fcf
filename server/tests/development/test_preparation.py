import pytest

from dev.preparation import prepare_database


def test_stopped_server_is_one_line_with_the_remedy(tmp_path):
    with pytest.raises(SystemExit, match=r"\ACannot reach PostgreSQL\. Start it[^\n]*\Z"):
        prepare_database(f"postgresql:///rokad_dev?host={tmp_path}")


def test_malformed_url_names_the_expected_form():
    with pytest.raises(SystemExit, match="DATABASE_URL must have the form"):
        prepare_database("rokad_dev")
