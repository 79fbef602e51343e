import { router, type Href } from 'expo-router';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  href: Href;
}

export function MenuRow({ icon, href, ...text }: MenuRowProps) {
  return <Row {...text} leading={<Icon name={icon} />} chevron onPress={() => router.push(href)} />;
}
