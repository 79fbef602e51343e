import { sessionStatuses, uuid, type SessionStatus } from '@fruit-auction/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useUser } from '@/stores/session';

export const HOME_MANDIS = 'home';
export const ANY = 'all';

interface Choices {
  tab: SessionStatus;
  /** `HOME_MANDIS`, `ANY` or one mandi's id. */
  mandi: string;
  fruit: string;
}

/** The Catalogue's tab and filters. They live in the route, so Back and a reload keep them. */
export function useCatalogueFilter() {
  const params = useLocalSearchParams<Partial<Record<keyof Choices, string>>>();
  const homeMandiIds = useUser().profile?.homeMandiIds ?? [];
  const hasHome = homeMandiIds.length > 0;
  const oneMandi = uuid.safeParse(params.mandi).data;
  const mandi = oneMandi ?? (hasHome && params.mandi !== ANY ? HOME_MANDIS : ANY);
  const fruit = params.fruit || undefined;
  const homeOrAll = mandi === HOME_MANDIS ? homeMandiIds : [];
  return {
    /** Absent until the buyer picks one. */
    tab: sessionStatuses.find((status) => status === params.tab),
    mandi,
    hasHome,
    filter: { mandiIds: oneMandi ? [oneMandi] : homeOrAll, fruit },
    choose: (choices: Partial<Choices>) => router.setParams(choices),
  };
}

export type CatalogueChoices = ReturnType<typeof useCatalogueFilter>;
