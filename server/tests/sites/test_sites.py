from functools import partial
from uuid import uuid4

from tests.support.clients import get_error, get_field_errors, run_concurrently
from tests.support.money import list_items, post_draft, read_json, submit_expense


def post_site(admin, **fields):
    return admin.post("/sites", json={"id": str(uuid4()), "name": "Green Park"} | fields)


def test_employee_lists_active_sites_first_by_name(factory, organization, employee):
    for name, active in [("Annexe", False), ("Mall", True), ("depot", True)]:
        factory.create_site(organization, name=name, active=active)
    factory.create_site(factory.create_organization(), name="Elsewhere")

    sites = list_items(employee, "/sites", limit=1)

    assert [site["name"] for site in sites] == ["depot", "Mall", "Annexe"]


def test_repeated_create_stores_one_site(admin):
    site = read_json(post_site(admin))

    assert read_json(post_site(admin, id=site["id"])) == site
    assert list_items(admin, "/sites") == [site]


def test_id_of_another_business_is_a_conflict(admin, foreign_admin):
    site = read_json(post_site(foreign_admin))

    assert get_error(post_site(admin, id=site["id"])) == (409, "id_conflict")


def test_name_is_unique_ignoring_case_and_spacing(admin):
    post_site(admin, name="Green Park")

    assert get_error(post_site(admin, name=" green  PARK ")) == (409, "site_name_taken")


def test_concurrent_creates_with_one_name_store_one_site(admin):
    responses = run_concurrently(*[partial(post_site, admin)] * 5)

    assert sorted(map(get_error, responses)) == [(201, None), *[(409, "site_name_taken")] * 4]


def test_blank_name_is_refused(admin):
    assert get_field_errors(post_site(admin, name="  ")) == {"name": "string_too_short"}


def test_business_has_at_most_1000_sites(db, admin):
    db.execute(
        "INSERT INTO site SELECT gen_random_uuid(), :org_id, number, true, now()"
        " FROM generate_series(1, 999) AS number",
        org_id=admin.org_id,
    )

    responses = [post_site(admin, name=name) for name in ("Last", "Excess")]

    assert [get_error(response) for response in responses] == [(201, None), (409, "site_limit")]


def test_site_can_be_renamed_and_archived(factory, organization, admin):
    site = factory.create_site(organization, name="green park")

    admin.patch(f"/sites/{site.id}", json={"name": "Green Park", "active": False})

    expected_site = {"id": str(site.id), "name": "Green Park", "active": False}
    assert list_items(admin, "/sites") == [expected_site]


def test_rename_to_a_taken_name_is_refused(factory, organization, admin):
    factory.create_site(organization, name="Mall")
    site = factory.create_site(organization, name="Depot")

    response = admin.patch(f"/sites/{site.id}", json={"name": "mall"})

    assert get_error(response) == (409, "site_name_taken")


def test_only_the_business_admins_change_sites(factory, organization, employee, foreign_admin):
    path = f"/sites/{factory.create_site(organization).id}"

    assert get_error(post_site(employee)) == (403, "admin_required")
    assert get_error(employee.patch(path, json={"active": False})) == (403, "admin_required")
    assert get_error(foreign_admin.patch(path, json={"active": False})) == (404, "not_found")


def test_expense_may_name_an_archived_site(factory, organization, employee):
    site_id = str(factory.create_site(organization, active=False).id)

    assert submit_expense(employee, site_id=site_id)["site_id"] == site_id


def test_expense_may_not_name_a_site_of_another_business(factory, employee):
    site = factory.create_site(factory.create_organization())

    response = post_draft(employee, site_id=str(site.id))

    assert get_field_errors(response) == {"site_id": "unknown_site"}
