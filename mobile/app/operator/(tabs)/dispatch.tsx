export { DispatchScreen as default } from '@/components/dispatch/DispatchScreen';
