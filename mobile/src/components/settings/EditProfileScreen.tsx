import { useTranslation } from 'react-i18next';
import { ProfileForm } from '@/components/auth/ProfileForm';
import { Screen } from '@/components/shared/Screen';
import { goBack } from '@/components/shared/ScreenHeader';

export function EditProfileScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('editProfile')} back="/settings">
      <ProfileForm onSaved={() => goBack('/settings')} />
    </Screen>
  );
}
