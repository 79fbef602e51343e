export { BuyersScreen as default } from '@/components/admin/BuyersScreen';
