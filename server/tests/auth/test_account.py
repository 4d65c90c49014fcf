from uuid import uuid4


def test_invite_sent_after_sign_in_is_linked(factory, organization):
    account = factory.create_account()
    member = factory.create_invited_member(organization, email=account.email)

    [membership] = account.get("/me").json()["memberships"]

    assert (membership["id"], membership["organization"]["name"]) == (
        str(member.id),
        organization.name,
    )


def test_memberships_are_listed_oldest_first(factory, employee):
    factory.create_admin(factory.create_organization(), account=employee)

    memberships = employee.get("/me").json()["memberships"]

    assert [membership["role"] for membership in memberships] == ["employee", "admin"]


def test_admin_is_last_while_the_other_has_not_joined(factory, organization, admin):
    factory.create_invited_member(organization, role="admin")

    assert admin.get("/me").json()["memberships"][0]["is_last_admin"] is True


def test_admin_is_not_last_beside_a_joined_admin(factory, organization, admin):
    factory.create_admin(organization)

    assert admin.get("/me").json()["memberships"][0]["is_last_admin"] is False


def test_deactivated_member_sees_their_deletion_request(factory, employee):
    request = factory.create_deletion_request(employee)

    [membership] = employee.get("/me").json()["memberships"]

    assert (membership["active"], membership["deletion_request"]["id"]) == (False, str(request.id))


def test_language_is_saved(employee):
    employee.patch("/me", json={"language": "hi"})

    assert employee.get("/me").json()["language"] == "hi"


def test_closing_business_is_active_only_for_its_last_admin(organization, admin, employee):
    admin.post("/deletion-requests", json={"id": str(uuid4()), "business_name": organization.name})

    memberships = [member.get("/me").json()["memberships"][0] for member in (admin, employee)]

    assert [membership["active"] for membership in memberships] == [True, False]
