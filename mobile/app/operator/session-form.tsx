export { SessionFormScreen as default } from '@/components/operator/SessionFormScreen';
