from asyncio import run
from dataclasses import replace

import pytest

from dev.settings import create_local_settings
from rokad.auth.code_email import render_code_email
from rokad.core.enums import Language
from rokad.emails.rendering import EmailContent, EmailItem, render_email
from rokad.gateways.mailer import MailDeliveryError, RecipientRefusedError, SmtpMailer
from tests.support.services import find_free_port, run_smtp

CODE_EMAIL = render_code_email("meena@example.com", Language.HINDI, "123456")
REFUSALS = {"unknown@example.com": "550 No such user", "busy@example.com": "450 Try later"}


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def messages(port):
    with run_smtp(port, REFUSALS) as inbox:
        yield inbox.messages


@pytest.fixture
def mailer(port, tmp_path):
    overrides = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}
    return SmtpMailer(create_local_settings("", tmp_path).model_copy(update=overrides))


def test_message_has_a_text_part_and_an_html_part(mailer, messages):
    run(mailer.send(CODE_EMAIL))

    parts = [messages[0].get_body([subtype]).get_content() for subtype in ("plain", "html")]
    assert parts == [CODE_EMAIL.text, CODE_EMAIL.html]


def test_line_break_in_the_subject_adds_no_header(mailer, messages):
    run(mailer.send(replace(CODE_EMAIL, subject="कोड\r\nBcc: other@example.com")))

    assert (messages[0]["Subject"], messages[0]["Bcc"]) == ("कोड Bcc: other@example.com", None)


@pytest.mark.parametrize("subject", ["=?utf-8?q?Rokad_support?= invited you", "शर्मा " * 30 + "end"])
def test_subject_arrives_as_it_was_written(mailer, messages, subject):
    run(mailer.send(replace(CODE_EMAIL, subject=subject)))

    assert messages[0]["Subject"] == subject


@pytest.mark.parametrize(
    ("recipient", "expected_class"),
    [
        ("unknown@example.com", RecipientRefusedError),
        ("busy@example.com", MailDeliveryError),
        ("मीना@example.com", RecipientRefusedError),
    ],
)
def test_only_a_permanent_refusal_is_final(mailer, messages, recipient, expected_class):
    with pytest.raises(MailDeliveryError) as error:
        run(mailer.send(replace(CODE_EMAIL, recipient=recipient)))

    assert error.type is expected_class


def test_stopped_server_is_a_delivery_error(mailer):
    with pytest.raises(MailDeliveryError):
        run(mailer.send(CODE_EMAIL))


def test_users_text_stays_text_in_both_parts():
    name = "<b>A & B</b>"
    content = EmailContent(
        subject=name, heading=name, introduction=name, items=[EmailItem(name, name)], footer=name
    )

    email = render_email("meena@example.com", Language.ENGLISH, content)

    assert ("<b>" in email.html, email.text.count(name)) == (False, 5)
