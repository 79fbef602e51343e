import enAdmin from './en/admin';
import enAuth from './en/auth';
import enBidding from './en/bidding';
import enCatalogue from './en/catalogue';
import enCommon from './en/common';
import enErrors from './en/errors';
import enExplore from './en/explore';
import enNotices from './en/notices';
import enOperator from './en/operator';
import enPayments from './en/payments';
import enPhotos from './en/photos';
import enPurchases from './en/purchases';
import enSettings from './en/settings';
import hiAdmin from './hi/admin';
import hiAuth from './hi/auth';
import hiBidding from './hi/bidding';
import hiCatalogue from './hi/catalogue';
import hiCommon from './hi/common';
import hiErrors from './hi/errors';
import hiExplore from './hi/explore';
import hiNotices from './hi/notices';
import hiOperator from './hi/operator';
import hiPayments from './hi/payments';
import hiPhotos from './hi/photos';
import hiPurchases from './hi/purchases';
import hiSettings from './hi/settings';

export const resources = {
  en: {
    admin: enAdmin,
    auth: enAuth,
    bidding: enBidding,
    catalogue: enCatalogue,
    common: enCommon,
    errors: enErrors,
    explore: enExplore,
    notices: enNotices,
    operator: enOperator,
    payments: enPayments,
    photos: enPhotos,
    purchases: enPurchases,
    settings: enSettings,
  },
  hi: {
    admin: hiAdmin,
    auth: hiAuth,
    bidding: hiBidding,
    catalogue: hiCatalogue,
    common: hiCommon,
    errors: hiErrors,
    explore: hiExplore,
    notices: hiNotices,
    operator: hiOperator,
    payments: hiPayments,
    photos: hiPhotos,
    purchases: hiPurchases,
    settings: hiSettings,
  },
};

export type Namespace = keyof typeof resources.en;
