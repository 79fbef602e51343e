export default {
  title: 'Notices',
  unread: 'New',
  markAllRead: 'Mark all read',
  empty: {
    title: 'No notices yet',
    message: 'Outbid alerts, results and payments wait for you here.',
  },
  kinds: {
    outbid: { title: 'outbid, new minimum {{amount}}', message: '{{lot}}' },
    won: { title: 'You won, for {{amount}}', message: '{{lot}}' },
    lost: { title: 'Sold to another bidder at {{amount}}', message: '{{lot}}' },
    withdrawn: { title: 'Lot withdrawn', message: '{{lot}}. Your bids on it are cancelled.' },
    starting: { title: 'Starting now', message: '{{lot}}' },
    dispatched: { title: 'Your purchase is on its way', message: '{{lot}}' },
    approved: { title: 'Your account is approved', message: 'You can bid now.' },
    suspended: { title: 'Your account is suspended', message: 'You can still browse and pay.' },
    limit_changed: { title: 'Credit limit changed', message: 'Your limit is now {{amount}}.' },
    payment_succeeded: {
      title: 'Payment received',
      message: '{{amount}} was credited to your ledger.',
    },
    payment_failed: {
      title: 'A payment did not go through',
      message: '{{amount}} was not credited.',
    },
    refunded: {
      title: 'Payment refunded',
      message: '{{amount}} was returned to you, and is owed again.',
    },
    adjusted: { title: 'Ledger adjusted', message: '{{amount}} was added to what you owe.' },
    credited: { title: 'Ledger adjusted', message: '{{amount}} was taken off what you owe.' },
  },
  errors: {},
};
