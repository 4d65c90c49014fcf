import os
from uuid import uuid4

import pytest
from sqlalchemy import text

from rokad.expenses.models import Expense
from rokad.jobs.photo_cleanup import clean_up_photos
from rokad.photos.models import ReceiptPhoto
from tests.support.deletion import get_photo_paths, list_photo_files
from tests.support.money import post_draft, post_submission
from tests.support.runtime import START_TIME


@pytest.fixture
def run_job_after(runtime, run_async, clock):
    def run_job(**duration):
        # File times come from the system's clock, so they are moved onto the tests' one.
        for path in runtime.settings.photo_directory.rglob("*"):
            os.utime(path, (START_TIME.timestamp(),) * 2)
        clock.advance(**duration)
        run_async(clean_up_photos, runtime)

    return run_job


@pytest.fixture
def draft(factory, employee):
    return factory.create_expense(employee, status="draft_local")


@pytest.fixture
def draft_photo(factory, draft):
    return factory.create_photo(draft, position=None)


def test_abandoned_draft_is_removed_with_its_files(runtime, db, draft_photo, run_job_after):
    run_job_after(days=8)

    assert (db.find_all(Expense), list_photo_files(runtime)) == ([], set())


def test_draft_is_kept_for_seven_days(runtime, draft_photo, run_job_after):
    run_job_after(days=6, hours=23)

    assert list_photo_files(runtime) == get_photo_paths(draft_photo)


def test_resumed_draft_keeps_its_old_photo(clock, employee, draft, draft_photo, run_job_after):
    clock.advance(days=8)
    post_draft(employee, id=str(draft.id)).raise_for_status()

    run_job_after()

    assert post_submission(employee, draft.id, str(draft_photo.id)).status_code == 200


def test_old_draft_with_a_recent_photo_is_kept(db, factory, clock, draft, run_job_after):
    clock.advance(days=8)
    factory.create_photo(draft, position=None)

    run_job_after()

    assert db.get(Expense, draft.id) is not None


def test_draft_that_is_being_submitted_is_skipped(runtime, db, draft_photo, run_job_after):
    with db.engine.begin() as submission:
        submission.execute(text("SELECT FROM expense FOR NO KEY UPDATE"))

        run_job_after(days=8)

    assert list_photo_files(runtime) == get_photo_paths(draft_photo)


def test_only_the_unattached_photo_of_an_expense_is_removed(
    runtime, db, factory, employee, run_job_after
):
    expense = factory.create_expense(employee)
    attached_photo = factory.create_photo(expense)
    factory.create_photo(expense, position=None)

    run_job_after(days=8)

    assert [photo.id for photo in db.find_all(ReceiptPhoto)] == [attached_photo.id]
    assert list_photo_files(runtime) == get_photo_paths(attached_photo)


@pytest.mark.parametrize(("days", "expected_count"), [(6, 1), (8, 0)])
def test_unreferenced_file_is_removed_after_seven_days(
    runtime, run_async, organization, run_job_after, days, expected_count
):
    run_async(runtime.blob_store.write, f"{organization.id}/{uuid4()}/bill.jpg", b"")

    run_job_after(days=days)

    assert len(list_photo_files(runtime)) == expected_count


def test_files_of_a_business_unknown_to_the_database_are_kept(runtime, run_async, run_job_after):
    path = f"{uuid4()}/{uuid4()}/bill.jpg"
    run_async(runtime.blob_store.write, path, b"")

    run_job_after(days=8)

    assert list_photo_files(runtime) == {path}
