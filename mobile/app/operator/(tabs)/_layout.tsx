import { RoleTabs, type Destination } from '@/components/navigation/RoleTabs';

const destinations: Destination[] = [
  { name: 'sessions', icon: 'calendar', label: 'tabs.sessions' },
  { name: 'live', icon: 'zap', label: 'tabs.live', raised: true },
  { name: 'dispatch', icon: 'truck', label: 'tabs.dispatch' },
  { name: 'settings', icon: 'settings', label: 'tabs.settings' },
];

export default function OperatorTabs() {
  return <RoleTabs destinations={destinations} />;
}
