import { accountRoutes, codeRequest } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/FormFields';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';

interface IdentifierStepProps {
  initial: string;
  onSent: (identifier: string) => void;
}

export function IdentifierStep({ initial, onSent }: IdentifierStepProps) {
  const { t } = useTranslation('auth');
  const { control, submit } = useZodForm(codeRequest, { identifier: initial });
  const requestCode = useAction(accountRoutes.requestCode);
  const send = submit(async (body) => {
    await requestCode.mutateAsync({ body });
    onSent(body.identifier);
  });
  return (
    <View className="gap-4">
      <FormText
        control={control}
        name="identifier"
        label={t('identifier')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <FormError control={control} />
      <Button label={t('sendCode')} loading={requestCode.isPending} onPress={send} />
    </View>
  );
}
