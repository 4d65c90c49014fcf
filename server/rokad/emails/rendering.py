"""One layout for every e-mail, rendered as HTML and as text."""

from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from rokad.core.enums import Language
from rokad.gateways.mailer import Email

environment = Environment(
    loader=PackageLoader("rokad.emails"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class EmailItem:
    title: str
    body: str = ""


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    """Plain text in the reader's language, in the order in which the layout shows it."""

    subject: str
    heading: str
    introduction: str
    code: str | None = None
    items: Sequence[EmailItem] = ()
    conclusion: str | None = None
    footer: str


def render_email(recipient: str, language: Language, content: EmailContent) -> Email:
    return Email(
        recipient=recipient,
        subject=content.subject,
        text=environment.get_template("layout.txt").render(content=content),
        html=environment.get_template("layout.html").render(content=content, language=language),
    )
