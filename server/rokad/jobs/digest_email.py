from collections.abc import Sequence
from dataclasses import dataclass

from rokad.core.enums import Language
from rokad.emails.rendering import EmailContent, EmailItem, render_email
from rokad.gateways.mailer import Email
from rokad.notifications.models import Notification
from rokad.notifications.wording import compose_alert

TEXT = {
    Language.ENGLISH: {
        "count_one": "1 new alert",
        "count_other": "{count} new alerts",
        "conclusion": "Open Rokad to see the details.",
        "conclusion_with_more": "And {count} more. Open Rokad to see them all.",
        "footer": "We e-mail the alerts that you have not read in the app."
        " You can turn this off in Rokad, under Settings.",
    },
    Language.HINDI: {
        "count_one": "1 नई सूचना",
        "count_other": "{count} नई सूचनाएँ",
        "conclusion": "पूरी जानकारी के लिए Rokad खोलें।",
        "conclusion_with_more": "इनके अलावा {count} और। सभी देखने के लिए Rokad खोलें।",
        "footer": "जो सूचनाएँ आपने ऐप में नहीं पढ़ीं, वे हम ई-मेल से भेजते हैं।"
        " इसे आप Rokad की सेटिंग में बंद कर सकते हैं।",
    },
}


@dataclass(frozen=True)
class Digest:
    """`notifications` are the newest of the member's `notification_count` due alerts."""

    recipient: str
    language: Language
    business_name: str
    notifications: Sequence[Notification]
    notification_count: int


def render_digest_email(digest: Digest) -> Email:
    text = TEXT[digest.language]
    alerts = [compose_alert(notification, digest.language) for notification in digest.notifications]
    is_single = digest.notification_count == 1
    heading = text["count_one" if is_single else "count_other"].format(
        count=digest.notification_count
    )
    omitted_count = digest.notification_count - len(alerts)
    conclusion = text["conclusion_with_more" if omitted_count else "conclusion"]
    content = EmailContent(
        subject=f"{digest.business_name}: {alerts[0].title if is_single else heading}",
        heading=heading,
        introduction=digest.business_name,
        items=[EmailItem(alert.title, alert.body) for alert in alerts],
        conclusion=conclusion.format(count=omitted_count),
        footer=text["footer"],
    )
    return render_email(digest.recipient, digest.language, content)
