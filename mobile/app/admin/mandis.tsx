export { MandisScreen as default } from '@/components/admin/MandisScreen';
