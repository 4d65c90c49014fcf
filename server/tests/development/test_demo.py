from decimal import Decimal

from dev.demo.business import DEMO_ORGANIZATION_ID
from dev.demo.seed import prepare_demo
from rokad.core.enums import Role
from rokad.members.models import Member
from rokad.organizations.models import Organization
from rokad.photos.processing import JPEG_SIGNATURE


def test_empty_database_gets_the_demo_balances(db, runtime):
    prepare_demo(runtime.settings)

    balances = {member.email: member.balance for member in db.find_all(Member, role=Role.EMPLOYEE)}

    assert balances == {
        "sunil@example.com": Decimal("-450.50"),
        "ramesh@example.com": 420,
        "imran@example.com": 6230,
        "meena@example.com": 9250,
        "vijay@example.com": 3000,
    }


def test_missing_bill_is_redrawn(runtime, factory):
    employee = factory.create_employee(factory.create_organization(id=DEMO_ORGANIZATION_ID))
    photo = factory.create_photo(factory.create_expense(employee))
    file_path = runtime.settings.photo_directory / photo.blob_path
    file_path.unlink()

    prepare_demo(runtime.settings)

    assert file_path.read_bytes().startswith(JPEG_SIGNATURE)


def test_database_in_use_is_not_seeded(db, runtime, admin):
    prepare_demo(runtime.settings)

    assert len(db.find_all(Organization)) == 1
