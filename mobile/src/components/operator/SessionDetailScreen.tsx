import { formatRupees, type Lot, type Session } from '@fruit-auction/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sessionLotsQuery, sessionQuery } from '@/api/endpoints/catalogue';
import { itemsOf } from '@/api/queries';
import { LotRow } from '@/components/catalogue/LotRow';
import { SessionSummary } from '@/components/catalogue/SessionSummary';
import { useLotStage } from '@/components/catalogue/useLotStage';
import { UploadBadge } from '@/components/photos/UploadBadge';
import { PagedList } from '@/components/shared/PagedList';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/stores/session';
import { DraftSheet } from './DraftSheet';
import { lotEditorHref, SESSIONS_TAB } from './links';
import { LotOutcome } from './LotOutcome';
import { RelistSheet } from './RelistSheet';
import { SessionMainActions, SessionSideActions } from './SessionActions';

function SessionLots({ session }: { session: Session }) {
  const { t } = useTranslation(['operator', 'catalogue']);
  const stage = useLotStage(session);
  const lots = useInfiniteQuery(sessionLotsQuery(session.id, { statuses: stage.statuses }));
  const [relisting, setRelisting] = useState<Lot>();
  const [draftId, setDraftId] = useState<string>();
  const draft = itemsOf(lots.data).find(({ id, status }) => id === draftId && status === 'draft');

  function renderLot(lot: Lot) {
    if (lot.closedAt) {
      return <LotRow lot={lot} footer={<LotOutcome lot={lot} onRelist={setRelisting} />} />;
    }
    if (lot.status === 'live' || session.status === 'closed') return <LotRow lot={lot} />;
    return (
      <LotRow
        lot={lot}
        badge={<UploadBadge lotId={lot.id} />}
        onPress={() => router.push(lotEditorHref(session.id, lot.id))}
        trailing={
          lot.grade !== 'rejected' && (
            <IconButton
              icon="more-vertical"
              variant="plain"
              label={t('session.lotActions', { number: lot.lotNo })}
              onPress={() => setDraftId(lot.id)}
            />
          )
        }
      />
    );
  }

  const header = (
    <View className={stage.tabs ? undefined : 'border-b border-border'}>
      <View className="gap-2 px-gutter pb-4">
        <SessionSummary session={session} />
        {session.lotCounts.sold > 0 && (
          <Text variant="captionStrong">
            {t('session.soldFor', {
              count: session.lotCounts.sold,
              amount: formatRupees(session.soldPaise),
            })}
          </Text>
        )}
      </View>
      {stage.tabs}
    </View>
  );

  return (
    <>
      <PagedList<Lot>
        query={lots}
        header={header}
        renderItem={renderLot}
        skeleton={<RowsSkeleton photo />}
        empty={
          session.lotCount > 0
            ? { title: t('catalogue:empty.noMatchingLots') }
            : { icon: 'package', title: t('session.noLots'), message: t('session.addFirstLot') }
        }
      />
      {draft && <DraftSheet lot={draft} session={session} onClose={() => setDraftId(undefined)} />}
      {relisting && <RelistSheet lot={relisting} onClose={() => setRelisting(undefined)} />}
    </>
  );
}

export function SessionDetailScreen() {
  const { t } = useTranslation('catalogue');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { mandiId } = useUser();
  const query = useQuery(sessionQuery(id));
  const session = query.data;
  if (session && session.mandiId !== mandiId) return <Redirect href={`/sessions/${id}`} />;
  return (
    <Screen
      layout="fixed"
      back={SESSIONS_TAB}
      eyebrow={session?.mandi.name}
      title={session?.fruit ?? t('session.title')}
      actions={session && <SessionSideActions session={session} />}
      footer={session && session.status !== 'closed' && <SessionMainActions session={session} />}
    >
      <QueryView query={query} offlineBar={false} skeleton={<RowsSkeleton photo />}>
        {(shown) => <SessionLots session={shown} />}
      </QueryView>
    </Screen>
  );
}
