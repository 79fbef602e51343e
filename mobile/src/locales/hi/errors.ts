import type english from '../en/errors';
import type { Translation } from '../translation';

export default {
  errors: {
    unreachable: 'सर्वर से संपर्क नहीं हो रहा। कनेक्शन जाँचकर फिर कोशिश करें।',
    unexpected: 'हमारी ओर से कुछ गड़बड़ हुई। कृपया फिर कोशिश करें।',
    signed_out: 'आप साइन आउट हो गए हैं।',
    unauthorised: 'कृपया फिर से साइन इन करें।',
    forbidden: 'आपके खाते को इसकी अनुमति नहीं है।',
    not_found: 'यह मौजूद नहीं है, या अब उपलब्ध नहीं है।',
    rate_limited: 'बहुत बार कोशिश हो चुकी है। थोड़ा रुककर फिर कोशिश करें।',
    busy: 'सर्वर व्यस्त है। कृपया फिर कोशिश करें।',
    idempotency_mismatch: 'यह पहले ही अलग जानकारी के साथ भेजा जा चुका है।',
  },
  problems: {
    required: 'यह भरना ज़रूरी है',
    invalid: 'यह सही नहीं है',
    not_a_number: 'संख्या लिखें',
    not_whole: 'पूरी संख्या लिखें',
    misplaced_comma: 'कॉमा गलत जगह है। दशमलव के लिए बिंदु लगाएँ',
    too_many_decimals: 'दशमलव के बाद बहुत ज़्यादा अंक हैं',
    too_long: 'यह बहुत लंबा है',
    below_minimum: 'कम से कम {{limit}} होना चाहिए',
    above_maximum: 'ज़्यादा से ज़्यादा {{limit}} हो सकता है',
    too_many_characters: 'ज़्यादा से ज़्यादा {{limit}} अक्षर लिखें',
    too_many_items: 'ज़्यादा से ज़्यादा {{limit}} चुनें',
    not_a_choice: 'एक चुनें',
    unprintable: 'जो अक्षर छप नहीं सकता, उसे हटाएँ',
    bad_gstin: 'यह GST नंबर सही नहीं है। टाइपिंग की गलती जाँचें',
    bad_identifier: 'भारतीय मोबाइल नंबर या ई-मेल पता लिखें',
    bad_code: 'हमारे भेजे हुए छह अंक लिखें',
    bad_range: 'शुरू की तारीख़ से पहले नहीं हो सकती',
  },
} satisfies Translation<typeof english>;
