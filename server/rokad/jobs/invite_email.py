from rokad.core.enums import Language, Role
from rokad.emails.rendering import EmailContent, EmailItem, render_email
from rokad.gateways.mailer import Email
from rokad.members.models import Invite

TEXT = {
    Language.ENGLISH: {
        "subject": "{sender} added you to {business} on Rokad",
        "heading": "Join {business}",
        Role.EMPLOYEE: "{sender} added you on Rokad. See the cash you hold, and send each"
        " expense with a photo of its bill.",
        Role.ADMIN: "{sender} added you as an admin on Rokad. Give cash to the team, review"
        " their bills and download reports.",
        "install_title": "1. Install Rokad",
        "install_body": "Get the app on your Android phone or iPhone.",
        "sign_in_title": "2. Sign in with this e-mail address",
        "code_title": "3. Enter the code that we send you",
        "code_body": "You do not need a password.",
        "footer": "If you do not know this business, you can ignore this e-mail.",
    },
    Language.HINDI: {
        "subject": "{sender} ने आपको Rokad पर {business} में जोड़ा है",
        "heading": "{business} से जुड़ें",
        Role.EMPLOYEE: "{sender} ने आपको Rokad पर जोड़ा है। अपना बचा कैश देखें, और हर खर्च"
        " बिल की फ़ोटो के साथ भेजें।",
        Role.ADMIN: "{sender} ने आपको Rokad पर एडमिन बनाया है। टीम को कैश दें, उनके बिल जाँचें"
        " और रिपोर्ट डाउनलोड करें।",
        "install_title": "1. Rokad इंस्टॉल करें",
        "install_body": "ऐप अपने Android फ़ोन या iPhone पर डालें।",
        "sign_in_title": "2. इसी ई-मेल पते से साइन इन करें",
        "code_title": "3. हमारा भेजा कोड डालें",
        "code_body": "पासवर्ड की ज़रूरत नहीं है।",
        "footer": "अगर आप इस बिज़नेस को नहीं जानते, तो इस ई-मेल को अनदेखा कर दें।",
    },
}


def render_invite_email(invite: Invite, role: Role, business_name: str) -> Email:
    text = {
        key: template.format(sender=invite.sender_name, business=business_name)
        for key, template in TEXT[invite.language].items()
    }
    content = EmailContent(
        subject=text["subject"],
        heading=text["heading"],
        introduction=text[role],
        items=[
            EmailItem(text["install_title"], text["install_body"]),
            EmailItem(text["sign_in_title"], invite.email),
            EmailItem(text["code_title"], text["code_body"]),
        ],
        footer=text["footer"],
    )
    return render_email(invite.email, invite.language, content)
