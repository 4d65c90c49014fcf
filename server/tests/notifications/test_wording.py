from decimal import Decimal
from uuid import uuid4

import pytest

from rokad.core.enums import Category, Language, NotificationType
from rokad.notifications.models import Notification
from rokad.notifications.wording import AlertText, compose_alert, format_rupees

EMPLOYEE_ID = uuid4()
ADMIN_ID = uuid4()


def build_notification(type, amount="1200", **columns):
    defaults = {
        "recipient_member_id": ADMIN_ID,
        "member_id": EMPLOYEE_ID,
        "member_name": "Ramesh",
        "actor_name": "Anil",
        "category": Category.MATERIALS,
    }
    return Notification(type=type, amount=Decimal(amount), **defaults | columns)


@pytest.mark.parametrize(
    ("amount", "expected"),
    [
        ("0", "₹0"),
        ("0.01", "₹0.01"),
        ("999", "₹999"),
        ("1000", "₹1,000"),
        ("25000.5", "₹25,000.50"),
        ("125000", "₹1,25,000"),
        ("123456789.10", "₹12,34,56,789.10"),
    ],
)
def test_amount_has_lakh_grouping(amount, expected):
    assert format_rupees(Decimal(amount)) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        (Language.ENGLISH, AlertText("New expense", "Ramesh spent ₹1,200 on Materials")),
        (Language.HINDI, AlertText("नया खर्च", "Ramesh ने सामान पर ₹1,200 खर्च किए")),
    ],
)
def test_alert_states_who_what_and_how_much(language, expected):
    notification = build_notification(NotificationType.EXPENSE_SUBMITTED)

    assert compose_alert(notification, language) == expected


@pytest.mark.parametrize(
    ("recipient_id", "balance", "expected"),
    [
        (ADMIN_ID, "450", "Ramesh has ₹450 left"),
        (EMPLOYEE_ID, "0", "You have ₹0 left"),
        (ADMIN_ID, "-450.50", "The business owes Ramesh ₹450.50"),
        (EMPLOYEE_ID, "-450.50", "The business owes you ₹450.50"),
    ],
)
def test_low_balance_alert_depends_on_reader_and_sign(recipient_id, balance, expected):
    notification = build_notification(
        NotificationType.LOW_BALANCE, balance, recipient_member_id=recipient_id
    )

    assert compose_alert(notification, Language.ENGLISH).body == expected


def test_reason_is_appended_verbatim():
    notification = build_notification(NotificationType.EXPENSE_REJECTED, reason="No {amount}")

    alert = compose_alert(notification, Language.ENGLISH)

    assert alert.body == "Anil rejected your ₹1,200 for Materials. Reason: No {amount}"


@pytest.mark.parametrize("notification_type", NotificationType)
def test_every_type_is_translated(notification_type):
    notification = build_notification(notification_type)

    english = compose_alert(notification, Language.ENGLISH)
    hindi = compose_alert(notification, Language.HINDI)

    assert hindi.title != english.title
    assert hindi.body != english.body
