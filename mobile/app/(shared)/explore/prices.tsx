export { PriceHistoryScreen as default } from '@/components/explore/PriceHistoryScreen';
