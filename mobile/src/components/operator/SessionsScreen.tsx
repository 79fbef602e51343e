import { formatRupees, type Session, type SessionStatus } from '@fruit-auction/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionsQuery } from '@/api/endpoints/catalogue';
import { dotted } from '@/components/catalogue/lotText';
import { SessionStatusBadge } from '@/components/catalogue/SessionStatusBadge';
import { LotPhoto } from '@/components/photos/LotPhoto';
import { PagedList } from '@/components/shared/PagedList';
import { Screen } from '@/components/shared/Screen';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { formatWhen } from '@/utils/dates';
import { sessionFormHref, sessionHref } from './links';
import { useOwnMandi } from './useOwnMandi';

const statusesOf = {
  current: ['live', 'scheduled'],
  closed: ['closed'],
} as const satisfies Record<string, SessionStatus[]>;
const tabs = ['current', 'closed'] as const;

function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation(['catalogue', 'operator']);
  const { status, lotCount, lotCounts, soldPaise } = session;
  return (
    <Row
      testID="session-row"
      title={session.fruit}
      subtitle={formatWhen(session.startsAt)}
      leading={<LotPhoto image={session.cover} size={64} />}
      trailing={status !== 'closed' && <SessionStatusBadge session={session} />}
      onPress={() => router.push(sessionHref(session.id))}
    >
      <Text variant="caption">
        {dotted(
          t('session.lots', { count: lotCount }),
          lotCounts.sold > 0 && t('session.sold', { count: lotCounts.sold }),
          status === 'closed' && soldPaise > 0 && formatRupees(soldPaise),
        )}
      </Text>
    </Row>
  );
}

export function SessionsScreen() {
  const { t } = useTranslation(['operator', 'common']);
  const mandi = useOwnMandi();
  const [tab, setTab] = useState<(typeof tabs)[number]>('current');
  const sessions = useInfiniteQuery(sessionsQuery(statusesOf[tab], { mandiIds: [mandi.id] }));
  return (
    <Screen
      layout="fixed"
      eyebrow={mandi.name}
      title={t('common:tabs.sessions')}
      footer={
        <Button
          icon="plus"
          label={t('sessions.new')}
          onPress={() => router.push(sessionFormHref())}
        />
      }
    >
      <Segmented
        className="mx-gutter"
        value={tab}
        onChange={setTab}
        options={tabs.map((value) => ({ value, label: t(`sessions.${value}.tab`) }))}
      />
      <PagedList<Session>
        query={sessions}
        skeleton={<RowsSkeleton photo />}
        empty={{
          icon: 'calendar',
          title: t(`sessions.${tab}.empty`),
          message: t(`sessions.${tab}.hint`),
        }}
        renderItem={(session) => <SessionRow session={session} />}
      />
    </Screen>
  );
}
