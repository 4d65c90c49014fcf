import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  sections: {business: 'बिज़नेस', cash: 'आपका कैश', phone: 'यह फ़ोन'},
  language: 'भाषा',
  appearance: {
    title: 'थीम',
    system: 'फ़ोन जैसी',
    light: 'लाइट',
    dark: 'डार्क',
  },
  emailAlerts: {
    title: 'ई-मेल पर सूचनाएँ',
    description: 'जो सूचनाएँ आपसे ऐप में छूट जाएँ',
  },
  noDrafts: 'कुछ नहीं',
  version: 'रोकड़ {{version}}',
  profile: {
    name: 'आपका नाम',
    nameHint: 'इस बिज़नेस के बाकी लोगों को यही नाम दिखता है।',
    role: 'भूमिका',
    emailHint: {
      admin: 'इसे कोई दूसरा एडमिन या रोकड़ सहायता टीम बदल सकती है।',
      employee: 'इसे आपके एडमिन बदल सकते हैं।',
    },
    saved: 'नाम सेव हो गया',
  },
  business: {
    name: 'बिज़नेस का नाम',
    shortName: 'नाम',
    threshold: 'कम कैश की सूचना',
    thresholdHint:
      'किसी कर्मचारी का कैश घटकर इतना रह जाए तो आपको सूचना मिलेगी। हर व्यक्ति के लिए अलग रकम भी रख सकते हैं।',
    saved: 'बिज़नेस सेव हो गया',
  },
  sites: {
    add: 'साइट जोड़ें',
    edit: 'साइट बदलें',
    name: 'साइट का नाम',
    nameHint: 'कोई जगह या काम, जैसे ग्रीन पार्क टावर बी',
    activeSection: 'चालू',
    archivedSection: 'बंद',
    archive: 'साइट बंद करें',
    archiveHint: 'बंद साइट नए खर्च में नहीं दिखती। रिपोर्ट में बनी रहती है।',
    restore: 'फिर चालू करें',
    saved: 'साइट सेव हो गई',
    archived: 'साइट बंद हो गई',
    restored: 'साइट फिर चालू हो गई',
    emptyTitle: 'अभी कोई साइट नहीं',
    emptyMessage:
      'अपनी साइट या काम जोड़ें। फिर कर्मचारी खर्च के साथ साइट चुनेंगे और रिपोर्ट में हर साइट का खर्च दिखेगा।',
  },
};
