export { PurchaseScreen as default } from '@/components/purchases/PurchaseScreen';
