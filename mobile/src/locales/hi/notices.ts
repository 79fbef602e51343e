import type english from '../en/notices';
import type { Translation } from '../translation';

export default {
  title: 'सूचनाएँ',
  unread: 'नई',
  markAllRead: 'सब पढ़ लीं',
  empty: { title: 'अभी कोई सूचना नहीं', message: 'बोली कटने, नतीजों और भुगतान की सूचनाएँ यहाँ मिलेंगी।' },
  kinds: {
    outbid: { title: 'बोली कट गई, अब कम से कम {{amount}}', message: '{{lot}}' },
    won: { title: 'आप जीते, कुल {{amount}}', message: '{{lot}}' },
    lost: { title: 'दूसरे खरीदार को {{amount}} में बिका', message: '{{lot}}' },
    withdrawn: { title: 'लॉट वापस लिया गया', message: '{{lot}}। इस पर आपकी बोलियाँ रद्द हो गईं।' },
    starting: { title: 'बोली अभी शुरू', message: '{{lot}}' },
    dispatched: { title: 'आपका माल रवाना हो गया', message: '{{lot}}' },
    approved: { title: 'आपका खाता मंज़ूर हो गया', message: 'अब आप बोली लगा सकते हैं।' },
    suspended: { title: 'आपका खाता निलंबित है', message: 'आप नीलामी देख और भुगतान कर सकते हैं।' },
    limit_changed: { title: 'उधार सीमा बदली', message: 'आपकी सीमा अब {{amount}} है।' },
    payment_succeeded: { title: 'भुगतान मिल गया', message: '{{amount}} आपके खाते में जमा हुए।' },
    payment_failed: { title: 'एक भुगतान पूरा नहीं हुआ', message: '{{amount}} जमा नहीं हुए।' },
    refunded: { title: 'भुगतान लौटाया गया', message: '{{amount}} आपको लौटाए गए, और फिर से बकाया हैं।' },
    adjusted: { title: 'खाते में सुधार', message: 'आपके बकाया में {{amount}} जोड़े गए।' },
    credited: { title: 'खाते में सुधार', message: 'आपके बकाया से {{amount}} घटाए गए।' },
  },
  errors: {},
} satisfies Translation<typeof english>;
