import type {members as english} from '../en/members';

export const members: typeof english = {
  home: {
    totalCashOut: 'कुल कैश बाहर',
    withStaff: 'स्टाफ़ के पास',
    owedToStaff: 'स्टाफ़ को देना है',
    toReview: 'जाँच बाकी',
    trial: 'ट्रायल',
    trialDays_one: '{{count}} दिन बाकी',
    trialDays_other: '{{count}} दिन बाकी',
    plan: 'प्लान',
    planStatus: {active: 'चालू', expired: 'खत्म'},
    review_one: '{{count}} खर्च की जाँच बाकी',
    review_other: '{{count}} खर्चों की जाँच बाकी',
    oldestPending: 'सबसे पुराना {{date}} का',
    employees: 'कर्मचारी',
    emptyTitle: 'अपना पहला कर्मचारी जोड़ें',
    emptyMessage:
      'उन्हें ई-मेल पर न्योता मिलेगा। फिर उन्हें कैश दें और हर बिल यहाँ देखें।',
    search: 'कर्मचारी खोजें',
    clearSearch: 'खोज हटाएँ',
    noMatchTitle: 'इस नाम का कोई नहीं है',
    noMatchMessage: 'नाम दोबारा देखें, या उसका कुछ हिस्सा ही लिखें।',
    expiredTitle: 'आपका प्लान खत्म हो गया है',
    expiredMessage: 'आप अब भी सब कुछ देख और एक्सपोर्ट कर सकते हैं।',
    subscribe: 'प्लान लें',
    closingTitle: 'यह बिज़नेस बंद किया जा रहा है',
    closingMessage: 'आप रिकॉर्ड देख और एक्सपोर्ट कर सकते हैं, बदल नहीं सकते।',
    closingDetails: 'जानकारी',
  },
  status: {
    low: 'कम',
    notJoined: 'जुड़े नहीं',
    deactivated: 'बंद',
    formerEmployee: 'पूर्व कर्मचारी',
    formerAdmin: 'पूर्व एडमिन',
    erased: 'डेटा मिटाया गया',
    you: 'आप',
    askedFor: '{{amount}} माँगे हैं',
    invited: '{{date}} को न्योता भेजा',
    pending: '{{pendingCount}} की जाँच बाकी',
    nothingPending: 'कोई जाँच बाकी नहीं',
  },
  form: {
    add: {employee: 'कर्मचारी जोड़ें', admin: 'एडमिन जोड़ें'},
    edit: {employee: 'कर्मचारी की जानकारी', admin: 'एडमिन की जानकारी'},
    emailHint: 'इसी पते पर न्योता जाएगा, और वे इसी से साइन इन करेंगे।',
    ownEmailHint: 'आप अपना ई-मेल पता खुद नहीं बदल सकते।',
    phone: 'फ़ोन (ज़रूरी नहीं)',
    threshold: 'कम कैश की सूचना (ज़रूरी नहीं)',
    thresholdDefault: 'खाली छोड़ने पर बिज़नेस की सेटिंग, {{amount}}, लगेगी।',
    thresholdOwn: '{{amount}} या कम बचने पर आप दोनों को सूचना मिलेगी।',
    adminPowers:
      'एडमिन वह सब कर सकते हैं जो आप करते हैं: कैश देना, खर्च जाँचना और एक्सपोर्ट करना। एडमिन के नाम पर कैश नहीं रहता।',
    saveAndInvite: 'सेव करें और न्योता भेजें',
    added: '{{name}} को जोड़कर न्योता भेज दिया',
    saved: 'बदलाव सेव हो गए',
    emailChangeTitle: 'ई-मेल पता बदलें?',
    emailChangeMessage: {
      employee:
        '{{email}} से यह बिज़नेस तुरंत खुलना बंद हो जाएगा। उनके फ़ोन पर जो खर्च भेजने बाकी हैं, वे नहीं पहुँचेंगे। इसलिए पहले उनसे इंटरनेट चालू करके ऐप खोलने को कहें।',
      admin:
        '{{email}} से यह बिज़नेस तुरंत खुलना बंद हो जाएगा। वे नए पते से दोबारा साइन इन करेंगे।',
    },
    emailChangeConfirm: 'ई-मेल बदलें',
    delete: {employee: 'कर्मचारी को मिटाएँ', admin: 'एडमिन को मिटाएँ'},
    deleteTitle: '{{name}} को मिटाएँ?',
    deleteMessage:
      'इनका कोई रिकॉर्ड नहीं है, इसलिए कोई जोड़ नहीं बदलेगा। आप इन्हें बाद में फिर जोड़ सकते हैं।',
    deleted: '{{name}} को मिटा दिया',
  },
  detail: {
    balance: 'बचा कैश',
    alertAt: '{{amount}} या कम पर सूचना',
    owed: 'बिज़नेस को {{name}} के {{amount}} देने हैं',
    statement: '{{month}} का हिसाब',
    opening: 'शुरू में',
    given: 'दिया',
    returned: 'लौटाया',
    spent: 'खर्च हुआ',
    closing: 'आखिर में',
    emptyTitle: 'अभी कोई कैश या खर्च नहीं',
    emptyMessage: 'आपका दिया कैश और उनके जोड़े बिल यहाँ दिखेंगे।',
    erased:
      'इनका डेटा मिटा दिया गया है। रकम दर्ज है, इसलिए आपका कोई जोड़ नहीं बदला।',
  },
  request: {
    give: 'माँगा कैश दें',
    decline: 'मना करें',
    declineTitle: '{{amount}} की माँग मना करें?',
    declineMessage: '{{name}} को सूचना मिलेगी, और वे फिर माँग सकते हैं।',
    declined: 'माँग मना कर दी',
  },
  invite: {
    message: '{{email}} से ऐप में साइन इन करते ही वे जुड़ जाएँगे।',
    resend: 'फिर भेजें',
    resent: 'न्योता फिर भेज दिया',
    share: 'न्योता शेयर करें',
    shareText:
      '{{name}}, आपको Rokad पर {{business}} से जुड़ने का न्योता है। Rokad ऐप इंस्टॉल करें और {{email}} से साइन इन करें।',
  },
  access: {
    deactivate: 'बंद करें',
    deactivateTitle: '{{name}} का खाता बंद करें?',
    deactivateMessage:
      'वे यह बिज़नेस अब नहीं खोल पाएँगे। उनके रिकॉर्ड बने रहेंगे, और आप बाद में खाता फिर चालू कर सकते हैं।',
    deactivateSelfMessage:
      'आप यह बिज़नेस अब नहीं खोल पाएँगे। कोई दूसरा एडमिन ही आपका खाता फिर चालू कर सकेगा।',
    holdsCash:
      'उनके पास अभी {{amount}} हैं। लौटाने पर "कैश वापस लें" से दर्ज करें।',
    isOwed: 'बिज़नेस को अभी उनके {{amount}} देने हैं।',
    deactivated: '{{name}} का खाता बंद कर दिया',
    reactivate: 'फिर चालू करें',
    reactivateTitle: '{{name}} का खाता फिर चालू करें?',
    reactivateMessage: 'वे यह बिज़नेस फिर से खोल पाएँगे।',
    cancelsDeletion: 'इससे उनका डेटा मिटाने का अनुरोध रद्द हो जाएगा।',
    reactivated: '{{name}} का खाता फिर चालू है',
    lastAdmin:
      'साइन इन कर चुके एडमिन सिर्फ़ आप हैं, इसलिए आपका खाता बंद नहीं हो सकता।',
  },
  deletion: {
    title: 'डेटा मिटाने का अनुरोध किया है',
    message:
      'इनका नाम, नोट और बिल की फ़ोटो {{date}} तक मिटा दिए जाएँगे। रकम दर्ज रहेगी।',
    downloadBills: 'बिल डाउनलोड करें',
  },
  admins: {
    explanation: 'हर एडमिन कैश दे सकता है, खर्च जाँच सकता है और एक्सपोर्ट कर सकता है।',
  },
};
