export { AdminPaymentsScreen as default } from '@/components/payments/AdminPaymentsScreen';
