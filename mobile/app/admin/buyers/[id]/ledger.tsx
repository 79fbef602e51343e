export { BuyerLedgerScreen as default } from '@/components/ledger/BuyerLedgerScreen';
