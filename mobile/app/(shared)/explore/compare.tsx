export { CompareScreen as default } from '@/components/explore/CompareScreen';
