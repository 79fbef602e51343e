import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { mandisQuery } from '@/api/endpoints/market';
import { ChipStrip, RemovableChip } from '@/components/ui/Chip';
import type { FilterProps } from './FilterButton';

/** What the filter sheet holds, in plain sight and one tap from removal. */
export function ActiveFilters({ filters, onChange }: FilterProps) {
  const { t } = useTranslation('explore');
  const mandis = useQuery(mandisQuery).data?.items;
  const { status, variety, mandiId = [] } = filters;
  if (!status && !variety && mandiId.length === 0) return null;
  return (
    <ChipStrip>
      {status && (
        <RemovableChip
          label={t(`filters.${status}`)}
          onRemove={() => onChange({ status: undefined })}
        />
      )}
      {variety && (
        <RemovableChip label={variety} onRemove={() => onChange({ variety: undefined })} />
      )}
      {mandiId.map((id) => (
        <RemovableChip
          key={id}
          label={mandis?.find((mandi) => mandi.id === id)?.name ?? t('filters.mandi')}
          onRemove={() => onChange({ mandiId: mandiId.filter((other) => other !== id) })}
        />
      ))}
    </ChipStrip>
  );
}
