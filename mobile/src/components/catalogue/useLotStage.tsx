import type { LotStatus, Session } from '@fruit-auction/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';

const statusesOf = {
  all: [],
  open: ['live', 'draft'],
  finished: ['sold', 'unsold', 'withdrawn'],
} as const satisfies Record<string, LotStatus[]>;
const stages = ['all', 'open', 'finished'] as const;

/** Tabs that spare a scroll past hundreds of finished lots. A session shows them while it is live. */
export function useLotStage(session: Session | undefined) {
  const { t } = useTranslation('catalogue');
  const params = useLocalSearchParams<{ stage?: string }>();
  const offered = session?.status === 'live';
  const stage = stages.find((name) => offered && name === params.stage) ?? 'all';
  const tabs = offered && (
    <Segmented
      className="mx-gutter"
      value={stage}
      onChange={(chosen) => router.setParams({ stage: chosen })}
      options={stages.map((value) => ({ value, label: t(`stage.${value}`) }))}
    />
  );
  return { statuses: statusesOf[stage], isNarrowed: stage !== 'all', tabs };
}
