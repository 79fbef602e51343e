import { RoleTabs, type Destination } from '@/components/navigation/RoleTabs';

const destinations: Destination[] = [
  { name: 'catalogue', icon: 'home', label: 'tabs.catalogue' },
  { name: 'explore', icon: 'search', label: 'tabs.explore' },
  { name: 'my-bids', icon: 'zap', label: 'tabs.myBids', raised: true },
  { name: 'purchases', icon: 'package', label: 'tabs.purchases' },
  { name: 'ledger', icon: 'book-open', label: 'tabs.ledger' },
];

export default function BuyerTabs() {
  return <RoleTabs destinations={destinations} />;
}
