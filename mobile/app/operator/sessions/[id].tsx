export { SessionDetailScreen as default } from '@/components/operator/SessionDetailScreen';
