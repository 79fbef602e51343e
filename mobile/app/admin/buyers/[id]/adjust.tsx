export { AdjustScreen as default } from '@/components/ledger/AdjustScreen';
