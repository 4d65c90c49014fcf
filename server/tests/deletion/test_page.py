import lxml.html
import pytest

from rokad.auth.models import Account
from rokad.deletion.models import DeletionRequest
from rokad.deletion.page_text import TEXT
from rokad.members.models import Member
from rokad.organizations.models import Organization


def submit_form(client, page, form_index=0, **fields):
    form = lxml.html.fromstring(page.text).forms[form_index]
    return client.post(form.action, data=dict(form.form_values()) | fields)


def read_text(page):
    return lxml.html.fromstring(page.text).find(".//main").text_content()


@pytest.fixture
def request_code(client):
    def submit_email(email, language="en"):
        first_page = client.get("/delete-account", params={"language": language})
        return submit_form(client, first_page, email=email)

    return submit_email


@pytest.fixture
def verify_email(client, runtime, request_code):
    def submit_code(email, language="en"):
        code_page = request_code(email, language)
        return submit_form(client, code_page, code=runtime.mailer.find_last_code(email))

    return submit_code


def test_verified_employee_can_request_deletion(client, db, employee, verify_email):
    page = submit_form(client, verify_email(employee.email))

    assert "The data will be deleted by 15/07/2026." in read_text(page)
    assert not db.get(Member, employee.id).active


def test_verification_alone_requests_nothing(db, employee, verify_email):
    verify_email(employee.email)

    assert db.find_all(DeletionRequest) == []


def test_request_covers_only_the_chosen_business(client, db, factory, employee, verify_email):
    second_membership = factory.create_employee(factory.create_organization(), account=employee)

    submit_form(client, verify_email(employee.email), form_index=1)

    assert [request.member_id for request in db.find_all(DeletionRequest)] == [second_membership.id]


def test_member_who_never_signed_in_can_request_deletion(
    client, db, factory, organization, verify_email
):
    member = factory.create_invited_member(organization)

    submit_form(client, verify_email(member.email))

    assert len(db.find_all(DeletionRequest, member_id=member.id)) == 1


def test_account_without_membership_can_request_deletion(client, db, factory, verify_email):
    account = factory.create_account()

    submit_form(client, verify_email(account.email))

    assert len(db.find_all(DeletionRequest, account_id=account.account_id)) == 1


def test_unknown_address_gets_no_account(db, verify_email):
    page = verify_email("nobody@example.com")

    assert "Nothing to delete" in read_text(page)
    assert db.find_all(Account) == []


def test_last_admin_closes_the_business_by_typing_its_name(client, db, admin, verify_email):
    submit_form(client, verify_email(admin.email), business_name="Sharma Electricals")

    assert db.get(Organization, admin.org_id).closing_member_id == admin.id


@pytest.mark.parametrize("business_name", ["", "S", "Sharma", "\x00\x00"])
def test_mistyped_business_name_is_explained(client, admin, verify_email, business_name):
    page = submit_form(client, verify_email(admin.email), business_name=business_name)

    assert "Type the name as it is shown above." in read_text(page)


def test_invalid_address_is_explained(request_code):
    assert "Enter an e-mail address like" in read_text(request_code("ramesh@"))


def test_wrong_code_reveals_no_business(client, runtime, employee, request_code):
    code_page = request_code(employee.email)
    wrong_code = f"{(int(runtime.mailer.find_last_code(employee.email)) + 1) % 10**6:06d}"

    text = read_text(submit_form(client, code_page, code=wrong_code))

    assert "That code is wrong" in text
    assert "Sharma" not in text


def test_code_may_have_spaces_and_devanagari_digits(client, runtime, employee, request_code):
    code_page = request_code(f" {employee.email.upper()} ")
    code = runtime.mailer.find_last_code(employee.email)
    typed_code = " ".join(code.translate(str.maketrans("0123456789", "०१२३४५६७८९")))

    assert "Sharma Electricals" in read_text(submit_form(client, code_page, code=typed_code))


def test_code_limit_is_explained(employee, request_code):
    pages = [request_code(employee.email) for _ in range(6)]

    assert "Too many codes" in read_text(pages[-1])


def test_page_expires_after_15_minutes(client, db, clock, employee, verify_email):
    choices_page = verify_email(employee.email)
    clock.advance(minutes=16)

    page = submit_form(client, choices_page)

    assert "This page has expired" in read_text(page)
    assert db.find_all(DeletionRequest) == []


def test_page_token_gives_no_access_to_the_api(client, employee, verify_email):
    form = lxml.html.fromstring(verify_email(employee.email).text).forms[0]

    response = client.get("/me", headers={"Authorization": f"Bearer {form.fields['page_token']}"})

    assert response.status_code == 401


def test_business_name_is_shown_as_text(factory, verify_email):
    employee = factory.create_employee(factory.create_organization(name="<b>Ram & {Sons}</b>"))

    assert "<b>Ram & {Sons}</b>" in read_text(verify_email(employee.email))


def test_hindi_is_kept_through_every_step(client, runtime, employee, verify_email):
    page = submit_form(client, verify_email(employee.email, "hi"))

    assert "अनुरोध मिल गया" in read_text(page)
    assert "कोड" in runtime.mailer.sent[0].subject


def test_every_text_is_translated():
    assert TEXT["hi"].keys() == TEXT["en"].keys()
    assert not TEXT["hi"].items() & TEXT["en"].items()
