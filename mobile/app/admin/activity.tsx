export { ActivityScreen as default } from '@/components/admin/ActivityScreen';
