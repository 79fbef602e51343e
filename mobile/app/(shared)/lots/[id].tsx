export { LotScreen as default } from '@/components/lot/LotScreen';
