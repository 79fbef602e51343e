export { SessionScreen as default } from '@/components/catalogue/SessionScreen';
