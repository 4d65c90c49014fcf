"""Puts a notification into words, for pushes and e-mails. The app's alert texts are the same."""

import re
from dataclasses import dataclass
from decimal import Decimal

from rokad.core.enums import Language, NotificationType
from rokad.core.money import format_amount
from rokad.notifications.models import Notification
from rokad.notifications.texts import BODY_WITH_REASON, CATEGORY_NAMES, TEMPLATES

# Matches a digit that is followed by 3, 5, 7, ... digits.
LAKH_GROUP_END = re.compile(r"(\d)(?=(?:\d\d)*\d{3}\.)")


@dataclass(frozen=True)
class AlertText:
    """Plain text, which contains users' names and reasons unescaped."""

    title: str
    body: str


def format_rupees(amount: Decimal) -> str:
    """Formats the absolute value as `₹1,25,000`, with decimals only when there are paise."""
    return "₹" + LAKH_GROUP_END.sub(r"\1,", format_amount(abs(amount))).removesuffix(".00")


def compose_alert(notification: Notification, language: Language) -> AlertText:
    title, body_template = TEMPLATES[language][_get_template_key(notification)]
    body = body_template.format(
        actor=notification.actor_name,
        member=notification.member_name,
        amount=format_rupees(notification.amount or Decimal(0)),
        category=CATEGORY_NAMES[language][notification.category] if notification.category else "",
    )
    if notification.reason:
        body = BODY_WITH_REASON[language].format(body=body, reason=notification.reason)
    return AlertText(title, body)


def _get_template_key(notification: Notification) -> str:
    if notification.type != NotificationType.LOW_BALANCE:
        return notification.type
    key = "negative_balance" if (notification.amount or 0) < 0 else "low_balance"
    return f"own_{key}" if notification.member_id == notification.recipient_member_id else key
