import subprocess
import sys

import pytest


@pytest.mark.parametrize(
    ("modules", "unused_library"),
    [
        ("rokad.app", "openpyxl"),
        ("rokad.reports.export_process, rokad.reports.workbook", "fastapi"),
    ],
)
def test_process_does_not_load_a_library_that_it_never_uses(modules, unused_library):
    script = f"import sys, {modules}; print(*sys.modules)"

    loaded_modules = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert unused_library not in loaded_modules
