export { AdjustmentScreen as default } from '@/components/ledger/AdjustmentScreen';
