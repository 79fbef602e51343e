import { RoleTabs, type Destination } from '@/components/navigation/RoleTabs';

const destinations: Destination[] = [
  { name: 'buyers', icon: 'users', label: 'tabs.buyers' },
  { name: 'payments', icon: 'credit-card', label: 'tabs.payments' },
  { name: 'market', icon: 'map-pin', label: 'tabs.market' },
  { name: 'settings', icon: 'settings', label: 'tabs.settings' },
];

export default function AdminTabs() {
  return <RoleTabs destinations={destinations} />;
}
