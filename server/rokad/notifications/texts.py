"""Alert texts in each language. A template is a title and a body."""

from rokad.core.enums import Category, Language

BODY_WITH_REASON = {
    Language.ENGLISH: "{body}. Reason: {reason}",
    Language.HINDI: "{body}। वजह: {reason}",
}

CATEGORY_NAMES = {
    Language.ENGLISH: {category: category.capitalize() for category in Category},
    Language.HINDI: {
        Category.TRAVEL: "सफ़र",
        Category.MATERIALS: "सामान",
        Category.FOOD: "खाना",
        Category.TOOLS: "औज़ार",
        Category.FUEL: "ईंधन",
        Category.OTHER: "अन्य",
    },
}

TEMPLATES = {
    Language.ENGLISH: {
        "expense_submitted": ("New expense", "{member} spent {amount} on {category}"),
        "expense_updated": (
            "Expense changed",
            "{member} changed an expense: now {amount} for {category}",
        ),
        "expense_approved": ("Expense approved", "{actor} approved your {amount} for {category}"),
        "expense_rejected": ("Expense rejected", "{actor} rejected your {amount} for {category}"),
        "expense_reopened": (
            "Expense reopened",
            "{actor} will review your {amount} for {category} again",
        ),
        "expense_withdrawn": (
            "Expense withdrawn",
            "{member} withdrew the {amount} expense for {category}",
        ),
        "low_balance": ("Low balance", "{member} has {amount} left"),
        "own_low_balance": ("Your cash is running low", "You have {amount} left"),
        "negative_balance": ("Low balance", "The business owes {member} {amount}"),
        "own_negative_balance": ("Your cash has run out", "The business owes you {amount}"),
        "cash_assigned": ("Cash given", "{actor} gave you {amount}"),
        "cash_returned": ("Cash taken back", "{actor} took back {amount} from you"),
        "cash_corrected": ("Cash amount corrected", "{actor} corrected a cash amount to {amount}"),
        "cash_requested": ("Request for cash", "{member} asked for {amount}"),
        "cash_request_declined": ("Request declined", "{actor} declined your request for {amount}"),
        "deletion_requested": (
            "Data deletion requested",
            "{member} asked for their data to be deleted."
            " Download any bills you need within 30 days.",
        ),
    },
    Language.HINDI: {
        "expense_submitted": ("नया खर्च", "{member} ने {category} पर {amount} खर्च किए"),
        "expense_updated": ("खर्च बदला गया", "{member} ने खर्च बदला: अब {category} के {amount}"),
        "expense_approved": ("खर्च मंज़ूर हुआ", "{actor} ने {category} के आपके {amount} मंज़ूर किए"),
        "expense_rejected": ("खर्च नामंज़ूर हुआ", "{actor} ने {category} के आपके {amount} नामंज़ूर किए"),
        "expense_reopened": ("खर्च फिर जाँच में", "{actor} ने {category} के आपके {amount} फिर जाँच में डाले"),
        "expense_withdrawn": (
            "खर्च वापस लिया गया",
            "{member} ने {category} का {amount} का खर्च वापस लिया",
        ),
        "low_balance": ("कैश कम है", "{member} के पास {amount} बचे हैं"),
        "own_low_balance": ("आपका कैश कम है", "आपके पास {amount} बचे हैं"),
        "negative_balance": ("कैश कम है", "बिज़नेस को {member} के {amount} देने हैं"),
        "own_negative_balance": ("आपका कैश खत्म हो गया", "बिज़नेस को आपके {amount} देने हैं"),
        "cash_assigned": ("कैश दिया गया", "{actor} ने आपको {amount} दिए"),
        "cash_returned": ("कैश वापस लिया गया", "{actor} ने आपसे {amount} वापस लिए"),
        "cash_corrected": ("कैश की रकम सुधारी गई", "{actor} ने कैश की रकम सुधारकर {amount} की"),
        "cash_requested": ("कैश की माँग", "{member} ने {amount} माँगे"),
        "cash_request_declined": ("माँग नामंज़ूर हुई", "{actor} ने आपकी {amount} की माँग नामंज़ूर की"),
        "deletion_requested": (
            "डेटा मिटाने का अनुरोध",
            "{member} ने अपना डेटा मिटाने को कहा है। ज़रूरी बिल 30 दिन के अंदर डाउनलोड कर लें।",
        ),
    },
}
