export { OperatorsScreen as default } from '@/components/admin/OperatorsScreen';
