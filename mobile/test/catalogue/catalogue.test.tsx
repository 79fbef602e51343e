import { auctionRoutes, catalogueRoutes } from '@fruit-auction/contract';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { fakeApi } from '../support/fakeApi';
import { fakeLive, lotFrame } from '../support/fakeLive';
import { aBuyer, aCredit, aLot, aPage, inSeconds, MANDI } from '../support/fixtures';
import { passTime, renderScreen, setOffline } from '../support/render';
import { aSession, SESSION_ID } from './fixtures';

function openCatalogue({ sessions = [], liveLots = [], myLots = [], ...options } = {}) {
  const having = (status) => sessions.filter((session) => session.status === status);
  fakeApi.on(catalogueRoutes.sessions, ({ query }) => aPage(having(query.status)));
  fakeApi.on(catalogueRoutes.overview, {
    liveSessionCount: having('live').length,
    scheduledSessionCount: having('scheduled').length,
    liveLotCount: liveLots.length,
    liveLots,
  });
  fakeApi.on(catalogueRoutes.suggestions, { fruits: ['Apple', 'Mango'], varieties: [] });
  fakeApi.on(auctionRoutes.myBids, { live: myLots, upcoming: [], ended: [] });
  return renderScreen(<CatalogueScreen />, options);
}

async function press(element) {
  fireEvent.press(element);
  await passTime(200);
}

const lastQuery = () => fakeApi.calls(catalogueRoutes.sessions).at(-1).query;

test('a card shows the mandi, fruit, start in IST and lot count, and opens its session', async () => {
  const app = await openCatalogue({ sessions: [aSession()] });
  const card = screen.getByTestId('session-card');
  for (const text of ['Apple', 'Azadpur · Delhi', '1 Apr 2026, 00:30', '3 lots']) {
    expect(within(card).getByText(text)).toBeOnTheScreen();
  }
  await press(card);
  expect(app.getPathname()).toBe(`/sessions/${SESSION_ID}`);
});

test('home mandis are the default filter, and the empty state leads past them', async () => {
  await openCatalogue();
  expect(lastQuery().mandiId).toBe(MANDI.id);
  expect(screen.getByText('No auctions scheduled at your mandis')).toBeOnTheScreen();
  await press(screen.getByRole('button', { name: 'Show all mandis' }));
  expect(lastQuery().mandiId).toBeUndefined();
});

test('filters come from the route, and an empty fruit can be cleared', async () => {
  await openCatalogue({ params: { fruit: 'Mango', mandi: 'not-an-id' } });
  expect(screen.getByLabelText('Fruit: Mango')).toBeOnTheScreen();
  expect(lastQuery()).toMatchObject({ fruit: 'Mango', mandiId: MANDI.id });
  await press(screen.getByRole('button', { name: 'Show all fruits' }));
  expect(lastQuery().fruit).toBeUndefined();
});

test('with nothing live it opens on Upcoming', async () => {
  await openCatalogue({ sessions: [aSession({ status: 'scheduled' })] });
  expect(screen.getByRole('tab', { name: /Upcoming/ })).toBeSelected();
  await press(screen.getByRole('tab', { name: /Live/ }));
  expect(screen.getByText('No auction is live right now')).toBeOnTheScreen();
});

test('a session left unopened on an earlier day is not announced as next', async () => {
  const forgotten = aSession({ status: 'scheduled', startsAt: inSeconds(-2 * 86_400) });
  const coming = { ...forgotten, id: 'coming', fruit: 'Mango', startsAt: inSeconds(3600) };
  await openCatalogue({ sessions: [forgotten, coming] });
  expect(within(screen.getByTestId('spotlight')).getByText('Mango')).toBeOnTheScreen();
});

test('the live block follows the bidding and opens its lot', async () => {
  const lot = aLot();
  const app = await openCatalogue({ sessions: [aSession()], liveLots: [lot] });
  await fakeLive.play(
    lotFrame('bid', lot, { seq: 2, pricePerCratePaise: 410_00, highBidderNo: 1 }),
  );
  await press(within(screen.getByTestId('spotlight')).getByText('₹410.00'));
  expect(app.getPathname()).toBe(`/lots/${lot.id}`);
});

test('the hero figure never goes below zero, and the chips count what needs attention', async () => {
  fakeApi.on(
    auctionRoutes.credit,
    aCredit({ creditLimitPaise: 20_500_00, outstandingPaise: 20_705_00 }),
  );
  const bidOn = (id, highBidderNo) => aLot({ id, myBidderNo: 1, highBidderNo });
  await openCatalogue({ myLots: [bidOn('a', 1), bidOn('b', 2), bidOn('c', 3)] });
  expect(within(screen.getByTestId('available-credit')).getByText('₹0.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Outbid' })).toHaveTextContent('Outbid2');
  expect(screen.getByRole('button', { name: 'Leading' })).toHaveTextContent('Leading1');
  expect(screen.getByRole('button', { name: 'Due ₹20,705.00' })).toBeOnTheScreen();
});

test('a pending buyer can look but is not invited to bid', async () => {
  const user = aBuyer({ buyerStatus: 'pending' });
  await openCatalogue({ user, sessions: [aSession()], liveLots: [aLot()] });
  expect(screen.getByText('Your account is awaiting approval')).toBeOnTheScreen();
  expect(screen.getByText('View lot')).toBeOnTheScreen();
  expect(screen.queryByText('Available credit')).toBeNull();
});

test('offline, every tab keeps its copy and no lot is called live', async () => {
  const closed = aSession({ id: 'closed', status: 'closed', fruit: 'Guava' });
  await openCatalogue({ sessions: [aSession(), closed], liveLots: [aLot()] });
  await setOffline(true);
  expect(screen.queryByTestId('spotlight')).toBeNull();
  await press(screen.getByRole('tab', { name: 'Closed' }));
  expect(screen.getByText('Guava')).toBeOnTheScreen();
  expect(screen.getByText(/^offline, last updated \d\d:\d\d$/)).toBeOnTheScreen();
});
