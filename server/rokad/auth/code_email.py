from dataclasses import replace

from rokad.core.enums import Language
from rokad.emails.rendering import EmailContent, render_email
from rokad.gateways.mailer import Email

CONTENT = {
    Language.ENGLISH: EmailContent(
        subject="Your Rokad code",
        heading="Your Rokad code",
        introduction="Enter this code in Rokad to continue.",
        conclusion="It works once, for 10 minutes. Never share it with anyone.",
        footer="If you did not ask for a code, you can ignore this e-mail.",
    ),
    Language.HINDI: EmailContent(
        subject="आपका Rokad कोड",
        heading="आपका Rokad कोड",
        introduction="आगे बढ़ने के लिए यह कोड Rokad में डालें।",
        conclusion="यह कोड 10 मिनट तक, सिर्फ़ एक बार चलेगा। इसे किसी को न बताएँ।",
        footer="अगर आपने कोड नहीं माँगा था, तो इस ई-मेल को अनदेखा कर दें।",
    ),
}


def render_code_email(recipient: str, language: Language, code: str) -> Email:
    return render_email(recipient, language, replace(CONTENT[language], code=code))
