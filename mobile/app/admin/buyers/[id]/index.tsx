export { BuyerScreen as default } from '@/components/admin/BuyerScreen';
