from dataclasses import replace
from uuid import UUID

import pytest

from rokad.auth.models import Account
from rokad.deletion.completion import complete_request
from rokad.deletion.models import DeletionRequest
from rokad.gateways.blob_store import BlobStoreError
from rokad.photos.models import ReceiptPhoto
from tests.support.clients import get_error
from tests.support.deletion import (
    get_photo_paths,
    list_photo_files,
    post_closure,
    post_deletion_request,
    search_tables,
)
from tests.support.money import (
    apply_action,
    post_assignment,
    post_cash_request,
    post_confirmation,
    post_correction,
    prepare_draft,
    put_expense,
    read_json,
    submit_expense,
)

PHONE = "+919812345678"
# Every free text of the departing member's records contains this marker.
MARKER = "private-"
JUNE = {"from": "2026-06-01", "to": "2026-06-15"}


@pytest.fixture
def complete(runtime, run_async):
    def complete_response(response):
        return run_async(complete_request, runtime, UUID(read_json(response)["id"]))

    return complete_response


@pytest.fixture
def employee(factory, organization):
    return factory.create_employee(organization, phone=PHONE)


def record_activity(client, admin, employee):
    """Leaves a trace of both members in every table that can hold one."""
    client.post("/auth/request", json={"email": employee.email}).raise_for_status()
    device = {"token": f"{MARKER}device", "platform": "android"}
    employee.post("/devices", json=device).raise_for_status()
    cash = read_json(post_assignment(admin, employee, note=f"{MARKER}advance"))
    read_json(post_confirmation(employee, cash))
    read_json(post_correction(admin, cash, "2500", reason=f"{MARKER}correction"))
    read_json(post_cash_request(employee, note=f"{MARKER}request"))
    edited = submit_expense(employee, amount="1200", note=f"{MARKER}first")
    edited = read_json(put_expense(employee, edited, amount="1250", note=f"{MARKER}second"))
    apply_action(admin, edited, "approve")
    rejected = submit_expense(employee, amount="300", note=f"{MARKER}tea")
    apply_action(admin, rejected, "reject", reason=f"{MARKER}reason")
    submit_expense(employee, amount="900")
    prepare_draft(employee, note=f"{MARKER}draft")
    return edited


def read_totals(admin):
    statement = read_json(admin.get("/reports/statement", params=JUNE))["items"]
    report = read_json(admin.get("/reports", params=JUNE))
    return (
        read_json(admin.get("/dashboard"))["total_cash_out"],
        [line | {"member_name": None, "name": None} for line in statement],
        [report[field] for field in ("expense_total", "by_category", "by_status")],
    )


def test_no_table_keeps_the_employees_data(client, db, admin, employee, complete):
    record_activity(client, admin, employee)
    hashes = [photo.content_hash for photo in db.find_all(ReceiptPhoto)]
    personal_data = [employee.name, employee.email, employee.account_id, PHONE, MARKER, *hashes]
    assert {value for _, value in search_tables(db, *personal_data)} == set(personal_data)

    complete(post_deletion_request(employee))

    assert search_tables(db, *personal_data) == []


def test_only_other_members_photo_files_remain(
    client, runtime, run_async, factory, admin, employee, colleague, complete
):
    expense = record_activity(client, admin, employee)
    run_async(runtime.blob_store.write, f"{admin.org_id}/{expense['id']}/unreferenced.jpg", b"")
    colleague_photo = factory.create_photo(factory.create_expense(colleague))

    complete(post_deletion_request(employee))

    assert list_photo_files(runtime) == get_photo_paths(colleague_photo)


def test_totals_are_unchanged(client, admin, employee, complete):
    record_activity(client, admin, employee)
    response = post_deletion_request(employee)
    expected_totals = read_totals(admin)

    complete(response)

    assert read_totals(admin) == expected_totals


def test_history_keeps_the_change_of_amount(client, admin, employee, complete):
    expense = record_activity(client, admin, employee)

    complete(post_deletion_request(employee))

    edit = read_json(admin.get(f"/expenses/{expense['id']}/history"))["items"][1]
    assert edit["actor_name"] == "Former employee"
    assert edit["changes"] == [{"field": "amount", "before": "1200.00", "after": "1250.00"}]


def test_colleagues_notes_are_kept(admin, employee, colleague, complete):
    expense = submit_expense(colleague, note="Cement")

    complete(post_deletion_request(employee))

    assert read_json(admin.get(f"/expenses/{expense['id']}"))["note"] == "Cement"


def test_erased_member_is_read_only(admin, employee, complete):
    complete(post_deletion_request(employee))

    response = admin.patch(f"/members/{employee.id}", json={"active": True})

    assert get_error(response) == (409, "member_erased")


def test_no_table_keeps_a_departed_admins_data(
    client, db, factory, organization, admin, employee, complete
):
    partner = factory.create_admin(organization, name="Priya Mehta")
    record_activity(client, partner, employee)
    invited_member = factory.create_invited_member(organization)
    partner.post(f"/members/{invited_member.id}/invite").raise_for_status()
    texts = [f"{MARKER}{word}" for word in ("advance", "correction", "reason")]

    complete(post_deletion_request(partner))

    assert search_tables(db, partner.name, partner.email, partner.account_id, *texts) == []


def test_no_alert_keeps_the_name_of_a_deleted_admin(
    db, factory, organization, admin, employee, complete
):
    account = factory.create_account()
    partner = factory.create_admin(organization, account=account, name="Priya Mehta")
    cash_request = factory.create_cash_request(employee)
    partner.post(f"/cash-requests/{cash_request.id}/decline").raise_for_status()
    admin.delete(f"/members/{partner.id}").raise_for_status()

    complete(post_deletion_request(account))

    assert search_tables(db, partner.name, partner.email) == []


def test_invite_of_a_member_who_joined_later_is_removed(db, factory, organization, admin, complete):
    account = factory.create_account()
    member = factory.create_invited_member(organization, email=account.email)
    admin.post(f"/members/{member.id}/invite").raise_for_status()
    account.get("/me")

    complete(post_deletion_request(account))

    assert search_tables(db, account.email, member.name) == []


def test_account_with_another_membership_is_kept(factory, employee, complete):
    other_membership = factory.create_employee(factory.create_organization(), account=employee)

    complete(post_deletion_request(employee))

    assert other_membership.get("/expenses").status_code == 200


def test_account_without_membership_is_removed(db, factory, complete):
    account = factory.create_account()

    complete(post_deletion_request(account))

    assert search_tables(db, account.email, account.account_id) == []


def test_closure_removes_all_data_of_the_business(
    client, db, runtime, factory, organization, admin, employee, complete
):
    record_activity(client, admin, employee)
    factory.create_expense(employee, site_id=factory.create_site(organization).id)
    admin.post(
        "/subscriptions/verify", json={"store": "app_store", "receipt": f"valid:{admin.org_id}"}
    ).raise_for_status()

    complete(post_closure(admin))

    assert search_tables(db, organization.id, organization.name, admin.email, MARKER) == []
    assert list_photo_files(runtime) == set()


def test_closure_leaves_other_businesses_intact(runtime, factory, admin, complete):
    stranger = factory.create_employee(factory.create_organization(name="Gupta Caterers"))
    photo = factory.create_photo(factory.create_expense(stranger))

    complete(post_closure(admin))

    assert stranger.get(f"/photos/{photo.id}").status_code == 200


def test_closure_completes_the_members_open_requests(db, admin, employee, colleague, complete):
    post_deletion_request(employee)

    complete(post_closure(admin))

    assert [request.status for request in db.find_all(DeletionRequest)] == ["done", "done"]
    assert [account.id for account in db.find_all(Account)] == [colleague.account_id]


def test_request_stays_open_without_the_photo_directory(runtime, run_async, db, factory, employee):
    request = factory.create_deletion_request(employee)
    missing_directory = runtime.settings.photo_directory / "unmounted"
    settings = runtime.settings.model_copy(update={"photo_directory": missing_directory})

    with pytest.raises(BlobStoreError):
        run_async(complete_request, replace(runtime, settings=settings), request.id)

    assert db.get(DeletionRequest, request.id).status == "open"
