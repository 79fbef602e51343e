export { RecordPaymentScreen as default } from '@/components/payments/RecordPaymentScreen';
