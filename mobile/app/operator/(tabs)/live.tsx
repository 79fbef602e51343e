export { LiveControlScreen as default } from '@/components/operator/LiveControlScreen';
