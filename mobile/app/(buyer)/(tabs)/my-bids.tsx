export { MyBidsScreen as default } from '@/components/my-bids/MyBidsScreen';
