import {
  fillTemplate,
  formatRupees,
  type Language,
  type NoticeKind,
  type NoticeSubject,
} from '@fruit-auction/contract';

type Texts = Record<NoticeKind, [title: string, body: string]>;

const english: Texts = {
  outbid: ['You are outbid', '{{lot}}: new minimum {{amount}}'],
  won: ['You won', '{{lot}}: total {{amount}}'],
  lost: ['Sold to another buyer', '{{lot}} went for {{amount}} a crate'],
  withdrawn: ['Lot withdrawn', '{{lot}}: your bid no longer counts'],
  starting: ['Bidding has started', '{{lot}}'],
  dispatched: ['Dispatched', '{{lot}} is on its way'],
  approved: ['You can bid now', 'Your credit limit is {{amount}}'],
  suspended: ['Account suspended', 'You can browse and pay, but not bid'],
  limit_changed: ['Credit limit changed', 'It is now {{amount}}'],
  payment_succeeded: ['Payment received', '{{amount}} was credited to your ledger'],
  payment_failed: ['Payment failed', '{{amount}} was not credited to your ledger'],
  refunded: ['Payment refunded', '{{amount}} was sent back to you'],
  adjusted: ['Ledger adjusted', 'Open your ledger to see the amount and the reason'],
};

const hindi: Texts = {
  outbid: ['आपसे ऊँची बोली लगी', '{{lot}}: नई न्यूनतम बोली {{amount}}'],
  won: ['आप जीत गए', '{{lot}}: कुल {{amount}}'],
  lost: ['दूसरे खरीदार को बिका', '{{lot}} {{amount}} प्रति क्रेट में बिका'],
  withdrawn: ['लॉट वापस लिया गया', '{{lot}}: आपकी बोली अब नहीं गिनी जाएगी'],
  starting: ['बोली शुरू हो गई', '{{lot}}'],
  dispatched: ['माल रवाना हुआ', '{{lot}} रास्ते में है'],
  approved: ['अब आप बोली लगा सकते हैं', 'आपकी उधार सीमा {{amount}} है'],
  suspended: ['खाता निलंबित', 'आप नीलामी देख और भुगतान कर सकते हैं, बोली नहीं लगा सकते'],
  limit_changed: ['उधार सीमा बदली', 'अब यह {{amount}} है'],
  payment_succeeded: ['भुगतान मिल गया', '{{amount}} आपके खाते में जमा हुए'],
  payment_failed: ['भुगतान नहीं हुआ', '{{amount}} आपके खाते में जमा नहीं हुए'],
  refunded: ['भुगतान लौटाया गया', '{{amount}} आपको वापस भेजे गए'],
  adjusted: ['खाते में सुधार', 'रकम और कारण देखने के लिए खाता खोलें'],
};

const byLanguage = {
  en: { texts: english, lot: 'Lot' },
  hi: { texts: hindi, lot: 'लॉट' },
};

/** Worded for a lock screen, where the app's own translations cannot run. */
export function pushText(kind: NoticeKind, subject: NoticeSubject, language: Language) {
  const { texts, lot } = byLanguage[language];
  const [title, body] = texts[kind];
  const values = {
    lot: [subject.lotTitle, subject.lotNo && `(${lot} ${subject.lotNo})`].filter(Boolean).join(' '),
    amount: formatRupees(subject.amountPaise ?? 0),
  };
  return { title, body: fillTemplate(body, values) };
}
