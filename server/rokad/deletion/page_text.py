"""The deletion page's words. An error's key is its code."""

from rokad.core.enums import Language

TEXT = {
    Language.ENGLISH: {
        "title": "Delete your Rokad data",
        "introduction": "Enter the e-mail address that you use in Rokad. We will send a code to"
        " check that it is yours.",
        "email_label": "E-mail address",
        "send_code": "Send code",
        "deleted_title": "What is deleted",
        "deleted_body": "Your name, e-mail address, phone number, notes and bill photos, within"
        " 30 days.",
        "kept_title": "What is kept",
        "kept_body": "Amounts and dates stay with the business under “Former employee”, so that"
        " its totals do not change.",
        "code_title": "Enter your code",
        "code_sent": "We sent a 6-digit code to {email}. It works for 10 minutes.",
        "code_label": "Code",
        "continue": "Continue",
        "restart": "Get a new code",
        "no_data_title": "Nothing to delete",
        "no_data_body": "Rokad has no account for {email}.",
        "other_address": "Try another address",
        "member_warning": "You lose access to this business at once, and its admins are told."
        " Your data is deleted within 30 days.",
        "closure_warning": "You are the only admin, so this closes the business. Everyone else"
        " loses access at once, and all its records and bills are deleted within 30 days.",
        "closure_advice": "Export your reports and bills in the app first. If you have a"
        " subscription, cancel it in the app store.",
        "business_name_label": "Type the business name to confirm",
        "account_title": "Your account",
        "account_warning": "You are not part of any business. Your account is deleted within"
        " 30 days.",
        "request_deletion": "Request data deletion",
        "close_business": "Close and delete business",
        "requested_title": "Request received",
        "requested_body": "The data will be deleted by {date}.",
        "contact": "Questions? Write to",
        "invalid_email": "Enter an e-mail address like name@example.com.",
        "invalid_code": "That code is wrong or has expired.",
        "too_many_attempts": "Too many wrong tries. Get a new code.",
        "too_many_codes": "Too many codes were requested. Try again later.",
        "email_unavailable": "We could not send the e-mail. Try again in a few minutes.",
        "invalid_session": "This page has expired. Get a new code.",
        "business_name_mismatch": "Type the name as it is shown above.",
    },
    Language.HINDI: {
        "title": "अपना Rokad डेटा मिटाएँ",
        "introduction": "वह ई-मेल पता डालें जो आप Rokad में इस्तेमाल करते हैं। पहचान के लिए हम"
        " उस पर एक कोड भेजेंगे।",
        "email_label": "ई-मेल पता",
        "send_code": "कोड भेजें",
        "deleted_title": "क्या मिटेगा",
        "deleted_body": "आपका नाम, ई-मेल पता, फ़ोन नंबर, नोट और बिल की फ़ोटो, 30 दिन के अंदर।",
        "kept_title": "क्या रहेगा",
        "kept_body": "रकम और तारीखें बिज़नेस के पास “पूर्व कर्मचारी” के नाम से रहेंगी, ताकि उसका हिसाब न बदले।",
        "code_title": "अपना कोड डालें",
        "code_sent": "हमने {email} पर 6 अंकों का कोड भेजा है। यह 10 मिनट तक चलेगा।",
        "code_label": "कोड",
        "continue": "आगे बढ़ें",
        "restart": "नया कोड लें",
        "no_data_title": "मिटाने के लिए कुछ नहीं है",
        "no_data_body": "Rokad में {email} का कोई खाता नहीं है।",
        "other_address": "दूसरा पता डालें",
        "member_warning": "यह बिज़नेस आपके लिए तुरंत बंद हो जाएगा, और इसके एडमिन को सूचना मिलेगी।"
        " आपका डेटा 30 दिन के अंदर मिटा दिया जाएगा।",
        "closure_warning": "आप अकेले एडमिन हैं, इसलिए पूरा बिज़नेस बंद होगा। बाकी सबके लिए यह तुरंत"
        " बंद हो जाएगा, और इसके सारे रिकॉर्ड और बिल 30 दिन के अंदर मिटा दिए जाएँगे।",
        "closure_advice": "पहले ऐप से अपनी रिपोर्ट और बिल डाउनलोड कर लें। अगर आपने प्लान खरीदा है,"
        " तो उसे ऐप स्टोर में रद्द करें।",
        "business_name_label": "पक्का करने के लिए बिज़नेस का नाम लिखें",
        "account_title": "आपका खाता",
        "account_warning": "आप किसी बिज़नेस से नहीं जुड़े हैं। आपका खाता 30 दिन के अंदर मिटा दिया जाएगा।",
        "request_deletion": "डेटा मिटाने का अनुरोध करें",
        "close_business": "बिज़नेस बंद करें और डेटा मिटाएँ",
        "requested_title": "अनुरोध मिल गया",
        "requested_body": "डेटा {date} तक मिटा दिया जाएगा।",
        "contact": "कोई सवाल है? हमें लिखें:",
        "invalid_email": "ई-मेल पता ऐसे लिखें: name@example.com",
        "invalid_code": "यह कोड गलत है या इसका समय निकल गया है।",
        "too_many_attempts": "कई बार गलत कोड डाला गया। नया कोड लें।",
        "too_many_codes": "बहुत सारे कोड माँगे जा चुके हैं। बाद में फिर कोशिश करें।",
        "email_unavailable": "ई-मेल नहीं जा सका। कुछ मिनट बाद फिर कोशिश करें।",
        "invalid_session": "इस पेज का समय निकल गया है। नया कोड लें।",
        "business_name_mismatch": "नाम वैसा ही लिखें जैसा ऊपर दिख रहा है।",
    },
}
