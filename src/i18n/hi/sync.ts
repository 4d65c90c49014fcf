import type {sync as english} from '../en/sync';

export const sync: typeof english = {
  status: {failed: 'नहीं गया', refused: 'बदलना होगा'},
  retryUpload: 'फिर अपलोड करें',
  discard: {
    title: 'यह खर्च हटा दें?',
    message:
      '{{amount}} का यह खर्च अभी भेजा नहीं गया है। यह अपनी फ़ोटो के साथ इस फ़ोन से हट जाएगा।',
    success: 'खर्च हटा दिया',
  },
  unsent_one: '{{count}} खर्च भेजा नहीं जा सका',
  unsent_other: '{{count}} खर्च भेजे नहीं जा सके',
  summary_one: '{{count}} खर्च · {{amount}}',
  summary_other: '{{count}} खर्च · {{amount}}',
  explanation: 'ये इस फ़ोन में सेव हैं। भेजे जाने पर एडमिन को दिखेंगे।',
  offline: 'इंटरनेट नहीं है। इंटरनेट आते ही ये भेज दिए जाएँगे।',
  photoCount_one: '{{count}} फ़ोटो',
  photoCount_other: '{{count}} फ़ोटो',
  uploading: 'भेजा जा रहा है…',
  unanswered:
    'शायद यह एडमिन तक पहुँच चुका है, इसलिए पता चलने तक इसे बदला नहीं जा सकता।',
  unreadable_one:
    '{{count}} सेव किया खर्च खुल नहीं रहा। वह इस फ़ोन में ही है। ऐप अपडेट करें या उसे फिर जोड़ें।',
  unreadable_other:
    '{{count}} सेव किए खर्च खुल नहीं रहे। वे इस फ़ोन में ही हैं। ऐप अपडेट करें या उन्हें फिर जोड़ें।',
  emptyTitle: 'कुछ भी भेजना बाकी नहीं',
  emptyMessage: 'बिना इंटरनेट जोड़े गए खर्च यहाँ दिखते हैं।',
};
