import { dayRange } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui/Choice';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { serverNowMs } from '@/lib/serverClock';
import { daysOf, periodNames, type Period } from '@/utils/periods';

/** The days of a period, or what is wrong with them. */
export const checkPeriod = (period: Period) => dayRange.safeParse(daysOf(period, serverNowMs()));

export function PeriodField(props: { value: Period; onChange: (period: Period) => void }) {
  const { value, onChange } = props;
  const { t } = useTranslation('purchases');
  const issues = checkPeriod(value).error?.issues;
  return (
    <>
      <Choice
        label={t('period.label')}
        options={periodNames.map((name) => ({ value: name, label: t(`period.${name}`) }))}
        value={value.name}
        onChange={(name) => onChange({ ...value, name })}
      />
      {value.name === 'custom' &&
        (['from', 'to'] as const).map((end) => (
          <DateTimeField
            key={end}
            mode="date"
            label={t(`period.${end}`)}
            value={value[end]}
            error={issues?.find((issue) => issue.path[0] === end)?.message}
            onChange={(day) => onChange({ ...value, [end]: day })}
          />
        ))}
    </>
  );
}
