export { OfflinePaymentScreen as default } from '@/components/payments/OfflinePaymentScreen';
