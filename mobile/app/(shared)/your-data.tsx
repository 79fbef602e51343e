export { DataNoticeScreen as default } from '@/components/settings/DataNoticeScreen';
