export { MarketScreen as default } from '@/components/admin/MarketScreen';
