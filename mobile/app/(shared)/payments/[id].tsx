export { ReceiptScreen as default } from '@/components/payments/ReceiptScreen';
