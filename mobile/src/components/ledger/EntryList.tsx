import { entryKinds, type EntryKind, type LedgerPage } from '@fruit-auction/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { buyerLedgerQuery, ledgerQuery } from '@/api/endpoints/payments';
import { OfflineBar } from '@/components/shared/OfflineBar';
import { PagedList } from '@/components/shared/PagedList';
import { OneOfChips } from '@/components/ui/OneOfChips';
import { BalanceSkeleton } from './Balance';
import { EntryRow } from './EntryRow';

type LedgerQuery = ReturnType<typeof ledgerQuery | typeof buyerLedgerQuery>;

interface EntryListProps {
  queryFor: (kind?: EntryKind) => LedgerQuery;
  /** What stands above the filter: the balance and what can be done about it. */
  summary: (ledger: LedgerPage) => ReactNode;
  onRefresh?: () => unknown;
}

export function EntryList({ queryFor, summary, onRefresh }: EntryListProps) {
  const { t } = useTranslation(['payments', 'common']);
  const [kind, setKind] = useState<EntryKind>();
  // The balance comes from the unfiltered list, so it stays while a filter loads or is offline.
  const whole = useInfiniteQuery(queryFor() as ReturnType<typeof ledgerQuery>);
  const shown = useInfiniteQuery(queryFor(kind) as ReturnType<typeof ledgerQuery>);
  const ledger = whole.data?.pages[0];
  const options = entryKinds.map((value) => ({ value, label: t(`ledger.filters.${value}`) }));
  const header = (
    <>
      <View className="gap-5 px-gutter pb-3 pt-2">
        {ledger ? summary(ledger) : whole.isLoading && <BalanceSkeleton />}
      </View>
      {ledger && ledger.items.length > 0 && (
        <OneOfChips options={options} value={kind} onChange={setKind} />
      )}
    </>
  );
  return (
    <>
      <OfflineBar query={whole} />
      <PagedList
        query={shown}
        offlineBar={false}
        header={header}
        onRefresh={onRefresh}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={
          kind
            ? {
                icon: 'filter',
                title: t('common:nothingFound'),
                action: { label: t('showAll'), onPress: () => setKind(undefined) },
              }
            : { icon: 'book-open', title: t('ledger.empty'), message: t('ledger.emptyMessage') }
        }
      />
    </>
  );
}
