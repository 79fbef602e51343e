import type english from '../en/auth';
import type { Translation } from '../translation';

export default {
  wordmark: 'फल नीलामी',
  tagline: 'भारत की मंडियों में लाइव बोली लगाएँ',
  otherLanguage: 'English',
  identifier: 'फ़ोन नंबर या ई-मेल',
  sendCode: 'कोड भेजें',
  code: 'वन-टाइम कोड',
  codeSentTo: 'हमने {{identifier}} पर छह अंक भेजे हैं।',
  codeSentAgain: 'नया कोड भेज दिया गया है',
  sendAgain: 'फिर भेजें',
  changeIdentifier: 'बदलें',
  signIn: 'साइन इन करें',
  signOut: 'साइन आउट करें',
  demo: { title: 'डेमो खाते', codeHint: 'इस डेमो में कोड {{code}} है।' },
  profile: {
    title: 'आपका कारोबार',
    intro: 'आप {{identifier}} से साइन इन हैं। इसे सहेजते ही नीलामी देखें, और मंज़ूरी मिलने पर बोली लगाएँ।',
    businessName: 'कारोबार का नाम',
    gstNo: 'GST नंबर (वैकल्पिक)',
    contactName: 'संपर्क व्यक्ति का नाम',
    homeMandis: 'आपकी मंडियाँ',
    homeMandisHint: 'इनकी नीलामियाँ पहले दिखेंगी। बोली आप किसी भी मंडी में लगा सकते हैं।',
    save: 'प्रोफ़ाइल सहेजें',
  },
  errors: {},
} satisfies Translation<typeof english>;
