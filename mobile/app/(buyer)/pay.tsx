export { PayScreen as default } from '@/components/payments/PayScreen';
