export default {
  language: 'Language',
  theme: { title: 'Theme', system: 'Auto', light: 'Light', dark: 'Dark' },
  editProfile: 'Edit profile',
  alerts: {
    title: 'Alerts',
    outbid: 'I am outbid',
    results: 'Lots won, lost or withdrawn',
    watched: 'A watched lot starts',
    dispatch: 'My purchase is dispatched',
    account: 'Payments and credit limit',
    hint: 'An alert that is switched off still appears in Notices.',
    offline: 'You are offline. These can be changed when the connection is back.',
  },
  push: {
    off: 'Alerts appear only while the app is open',
    offHint: 'Allow notifications to hear of a rival’s bid with your phone in your pocket.',
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message: 'Live lots and bids carry on. You will need a new code to sign in again.',
  },
  data: {
    title: 'Your data',
    intro: 'The market keeps the following, linked to your account.',
    contact: {
      title: 'Contact details',
      text: 'Your phone number or e-mail, names, GST number and home mandis. Market staff see them. Other buyers never do.',
    },
    trade: {
      title: 'Bids and payments',
      text: 'Your bids, purchases, ledger and payments are kept as the market’s accounts. Card and UPI details go to the payment provider and are not stored here.',
    },
    usage: {
      title: 'Usage',
      text: 'When you sign in, open a lot, bid or pay. This record stays on the market’s own server and is deleted after {{days}} days.',
    },
    device: {
      title: 'Notifications and crashes',
      text: 'Where the market has turned them on, notifications pass through Expo and your phone’s maker, and crash reports go to Sentry with your account id, role and phone model, but no contact details.',
    },
    questions: 'Questions about your data',
  },
  errors: {
    bad_identifier: 'Enter an Indian mobile number or an e-mail address',
    wrong_code: 'That code is wrong. Check it and try again',
    code_expired: 'That code has expired. Ask for a new one',
    code_not_sent: 'The code could not be sent. Please try again.',
    no_sms: 'This market sends codes by e-mail. Enter an e-mail address',
    no_mail: 'This market sends codes by SMS. Enter a mobile number',
    too_many_attempts: 'Too many tries. Try again in {{waitMinutes}} min.',
    deactivated: 'This account has been deactivated. Ask the market’s admin.',
  },
};
