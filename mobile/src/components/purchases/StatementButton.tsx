import { purchaseRoutes } from '@fruit-auction/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchDocument } from '@/api/documents';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/stores/network';
import type { Period } from '@/utils/periods';
import { DocumentButton } from './DocumentButton';
import { checkPeriod, PeriodField } from './PeriodField';

const formats = [
  { label: 'CSV', route: purchaseRoutes.statementCsv, variant: 'outline' },
  { label: 'PDF', route: purchaseRoutes.statementPdf, variant: 'primary' },
] as const;

export function StatementButton() {
  const { t } = useTranslation('purchases');
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const [period, setPeriod] = useState<Period>({ name: 'thisMonth' });
  const days = checkPeriod(period);
  const title = t('statement.title');
  return (
    <>
      <Button
        className="grow"
        variant="secondary"
        size="small"
        icon="file-text"
        label={title}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={title}
        onClose={() => setOpen(false)}
        footer={
          <View className="flex-row gap-3">
            {formats.map(({ route, ...button }) => (
              <DocumentButton
                key={button.label}
                {...button}
                className="flex-1"
                disabled={!days.success}
                load={() => fetchDocument(route, { query: days.data })}
              />
            ))}
          </View>
        }
      >
        <Text tone={online ? 'muted' : 'warning'}>
          {t(online ? 'statement.about' : 'statement.offline')}
        </Text>
        <PeriodField value={period} onChange={setPeriod} />
      </Sheet>
    </>
  );
}
