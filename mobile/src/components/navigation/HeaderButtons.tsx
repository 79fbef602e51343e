import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { unreadQuery } from '@/api/endpoints/notices';
import { IconButton } from '@/components/ui/IconButton';

/** The bell and Settings, for the `actions` of a buyer's tab. */
export function HeaderButtons() {
  const { t } = useTranslation(['notices', 'common']);
  const unread = useQuery(unreadQuery).data?.unreadCount;
  return (
    <>
      <IconButton
        icon="bell"
        label={t('title')}
        count={unread}
        onPress={() => router.push('/notices')}
      />
      <IconButton
        icon="settings"
        label={t('common:tabs.settings')}
        onPress={() => router.push('/settings')}
      />
    </>
  );
}
