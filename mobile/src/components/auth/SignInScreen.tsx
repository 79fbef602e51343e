import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePreferences } from '@/stores/preferences';
import { CodeStep } from './CodeStep';
import { DemoAccounts } from './DemoAccounts';
import { IdentifierStep } from './IdentifierStep';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const language = usePreferences((preferences) => preferences.language);
  const [identifier, setIdentifier] = useState('');
  const [codeSent, setCodeSent] = useState(false);
  return (
    <Screen>
      <View className="w-full max-w-md grow justify-center gap-8 self-center pt-6">
        <View className="gap-2">
          <View className="mb-4 flex-row items-start justify-between">
            <View className="h-16 w-16 items-center justify-center bg-primary">
              <Icon name="zap" size={30} tone="inverse" />
            </View>
            <Button
              label={t('otherLanguage')}
              variant="secondary"
              size="small"
              onPress={() => usePreferences.setState({ language: language === 'en' ? 'hi' : 'en' })}
            />
          </View>
          <Text variant="display" role="heading">
            {t('wordmark')}
          </Text>
          <Text variant="label" tone="neutral">
            {t('tagline')}
          </Text>
        </View>
        {codeSent ? (
          <CodeStep identifier={identifier} onBack={() => setCodeSent(false)} />
        ) : (
          <>
            <IdentifierStep
              initial={identifier}
              onSent={(sentTo) => {
                setIdentifier(sentTo);
                setCodeSent(true);
              }}
            />
            <DemoAccounts />
          </>
        )}
      </View>
    </Screen>
  );
}
