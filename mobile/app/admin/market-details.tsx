export { MarketDetailsScreen as default } from '@/components/admin/MarketDetailsScreen';
