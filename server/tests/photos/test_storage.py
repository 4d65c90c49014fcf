from functools import partial
from uuid import uuid4

import pytest

from rokad.photos.models import ReceiptPhoto
from tests.support.clients import get_error, run_concurrently
from tests.support.money import (
    apply_action,
    post_draft,
    post_photo,
    post_submission,
    prepare_draft,
    put_expense,
    read_json,
    submit_expense,
    upload_photo,
)


@pytest.fixture
def draft_id(employee):
    return read_json(post_draft(employee))["id"]


@pytest.fixture
def count_files(runtime, run_async):
    return lambda: len(run_async(runtime.blob_store.list_blobs))


def upload_photos(employee, expense_id, photo_count):
    return [upload_photo(employee, expense_id) for _ in range(photo_count)]


def test_photo_is_served_for_private_caching_only(admin, employee):
    photo_id = submit_expense(employee)["photos"][0]["id"]

    headers = admin.get(f"/photos/{photo_id}").headers

    assert (headers["content-type"], headers["vary"]) == ("image/jpeg", "Authorization")
    assert headers["cache-control"].startswith("private")


def test_upload_alone_attaches_nothing(admin, employee):
    expense = submit_expense(employee)

    upload_photo(employee, expense["id"])

    assert admin.get(f"/expenses/{expense['id']}").json()["photos"] == expense["photos"]


def test_concurrent_uploads_with_one_id_store_one_photo(employee, draft_id, count_files):
    responses = run_concurrently(*[partial(post_photo, employee, draft_id, id=str(uuid4()))] * 5)

    assert len({read_json(response)["blob_path"] for response in responses}) == 1
    assert count_files() == 2


def test_repeated_upload_succeeds_after_approval(admin, employee):
    expense = apply_action(admin, submit_expense(employee), "approve")
    [photo] = expense["photos"]

    assert read_json(post_photo(employee, expense["id"], id=photo["id"])) == photo


def test_id_of_another_photo_is_a_conflict_and_overwrites_nothing(
    employee, colleague, draft_id, count_files
):
    _, photo_id = prepare_draft(colleague)
    content = colleague.get(f"/photos/{photo_id}").content

    response = post_photo(employee, draft_id, id=photo_id)

    assert get_error(response) == (409, "id_conflict")
    assert (colleague.get(f"/photos/{photo_id}").content, count_files()) == (content, 2)


@pytest.mark.parametrize("status", ["approved", "withdrawn"])
def test_locked_expense_takes_no_photo(factory, employee, status):
    expense = factory.create_expense(employee, status=status)

    assert get_error(post_photo(employee, expense.id)) == (409, "invalid_status")


def test_concurrent_uploads_stop_at_ten_photos(employee, draft_id, count_files):
    responses = run_concurrently(*[partial(post_photo, employee, draft_id)] * 13)

    errors = [get_error(response) for response in responses if not response.is_success]
    assert (errors, count_files()) == ([(409, "photo_limit")] * 3, 20)


def test_oldest_abandoned_upload_gives_way_at_the_limit(clock, employee):
    expense = submit_expense(employee)
    abandoned_ids = upload_photos(employee, expense["id"], 9)
    clock.advance(minutes=10)

    new_id = upload_photo(employee, expense["id"])

    stored_ids = read_json(post_draft(employee, id=expense["id"]))["stored_photo_ids"]
    assert stored_ids == [expense["photos"][0]["id"], *abandoned_ids[1:], new_id]


def test_photos_can_be_replaced_any_number_of_times(employee, count_files):
    expense = submit_expense(employee)

    for _ in range(5):
        photo_ids = upload_photos(employee, expense["id"], 3)
        expense = read_json(put_expense(employee, expense, photo_ids=photo_ids))

    assert ([photo["id"] for photo in expense["photos"]], count_files()) == (photo_ids, 6)


def test_submission_deletes_the_unused_uploads(employee, draft_id, count_files):
    used_id, unused_id = upload_photos(employee, draft_id, 2)

    post_submission(employee, draft_id, used_id)

    assert (employee.get(f"/photos/{unused_id}").status_code, count_files()) == (404, 2)


def test_unwritable_store_gives_503_and_no_row(db, runtime, employee, draft_id):
    (runtime.settings.photo_directory / str(employee.org_id)).write_text("not a directory")

    response = post_photo(employee, draft_id)

    assert (get_error(response), db.find_all(ReceiptPhoto)) == ((503, "service_unavailable"), [])


def test_missing_file_is_not_found(runtime, run_async, employee):
    [photo] = submit_expense(employee)["photos"]
    run_async(runtime.blob_store.delete, photo["blob_path"])

    assert get_error(employee.get(f"/photos/{photo['id']}")) == (404, "not_found")
