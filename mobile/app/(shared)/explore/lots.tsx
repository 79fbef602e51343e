export { ResultsScreen as default } from '@/components/explore/ResultsScreen';
