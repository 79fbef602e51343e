export { SessionsScreen as default } from '@/components/operator/SessionsScreen';
