import { auctionRoutes, catalogueRoutes } from '@fruit-auction/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { LotScreen } from '@/components/lot/LotScreen';
import { MyBidsScreen } from '@/components/my-bids/MyBidsScreen';
import { fakeApi, refuse } from '../support/fakeApi';
import { fakeLive, lotFrame } from '../support/fakeLive';
import { aLot, anOperator, aPage, inSeconds } from '../support/fixtures';
import { passTime, renderRoutes } from '../support/render';

const mockDrawn = [];
jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return {
    Text: (props) => {
      mockDrawn.push(props.children);
      return <Text {...props} />;
    },
  };
});

const routes = { '(shared)/lots/[id]': LotScreen, '(buyer)/my-bids': MyBidsScreen };

const bidBy = (bidderNo, seq, rupees) => ({
  seq,
  highBidId: `bid-${seq}`,
  highBidderNo: bidderNo,
  pricePerCratePaise: rupees * 100,
  bidCount: seq - 1,
});

function open(lot, options = {}) {
  fakeApi.on(catalogueRoutes.lot, { nextLot: null, ...lot });
  return renderRoutes(routes, { url: `/lots/${lot.id}`, ...options });
}

async function drawnDuring(work) {
  mockDrawn.length = 0;
  await work();
  return [...new Set(mockDrawn)];
}

test('a tick draws only the countdown, and a bid only what it changes', async () => {
  const lot = aLot({ notes: 'Firm fruit' });
  await open(lot);
  await passTime(5100);
  expect(await drawnDuring(() => passTime(1000))).toEqual(['1:54']);

  const drawn = await drawnDuring(() => fakeLive.play(lotFrame('bid', lot, bidBy(1, 2, 400))));
  expect(drawn).toEqual(expect.arrayContaining(['₹400.00', 'Bid ₹410.00', 'Bidder 1']));
  for (const unchanged of [
    'Royal Delicious Apple',
    'Firm fruit',
    '50 crates',
    '1/1',
    'Ends in',
    '1:54',
  ]) {
    expect(drawn).not.toContain(unchanged);
  }
});

test('each standing is shown, felt and spoken, and WON waits for the server', async () => {
  const lot = aLot({
    ...bidBy(1, 2, 400),
    myBidderNo: 1,
    myTopPricePaise: 400_00,
    endsAt: inSeconds(20),
  });
  await open(lot);
  const standing = () => screen.getByTestId('standing');
  expect(standing()).toHaveTextContent(/^Leading/);

  await fakeLive.play(1000, lotFrame('bid', lot, bidBy(2, 3, 410)));
  expect(standing()).toHaveTextContent(/^Outbid/);
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Outbid. Minimum is now ₹420.00',
  );

  await fakeLive.play(lotFrame('bid', lot, bidBy(1, 4, 420)), 30_000);
  expect(standing()).toHaveTextContent(/^Leading/);
  expect(screen.getByText('Closing')).toBeOnTheScreen();
  expect(screen.getByTestId('bid-button')).toBeDisabled();

  await fakeLive.play(lotFrame('lot_status', lot, { ...bidBy(1, 4, 420), seq: 5, status: 'sold' }));
  expect(standing()).toHaveTextContent('Won₹21,210.00 with the fee');
});

test('a late bid resets the countdown to 15 s and says so for a moment', async () => {
  const lot = aLot({ endsAt: inSeconds(10) });
  await open(lot);
  expect(screen.getByText('0:10')).toBeOnTheScreen();
  await fakeLive.play(lotFrame('bid', lot, { ...bidBy(1, 2, 400), endsAt: inSeconds(15) }));
  expect(screen.getByText('0:15')).toBeOnTheScreen();
  expect(screen.getByText('Extended')).toBeOnTheScreen();
  await passTime(5000);
  expect(screen.queryByText('Extended')).toBeNull();
});

test('the screen stays awake until the lot ends, and then the next lot is one tap away', async () => {
  const nextLot = aLot({ id: 'next', lotNo: 2, status: 'draft', endsAt: null });
  const lot = aLot({ nextLot });
  const app = await open(lot);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  expect(screen.queryByText('Next: lot 2')).toBeNull();

  await fakeLive.play(lotFrame('lot_status', lot, { seq: 2, status: 'unsold' }));
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByText('Next: lot 2'));
  expect(app.getPathname()).toBe('/lots/next');
});

test('the history grows from frames, and is fetched only to fill a gap', async () => {
  const lot = aLot();
  await open(lot);
  const fetches = () => fakeApi.calls(auctionRoutes.bids).length;
  const before = fetches();
  await fakeLive.play(
    lotFrame('bid', lot, bidBy(1, 2, 400)),
    50,
    lotFrame('bid', lot, bidBy(2, 3, 410)),
    2000,
  );
  expect(screen.getByTestId('bid-history')).toHaveTextContent(/^Bidder 2.*410.*Bidder 1.*400/);
  expect(fetches()).toBe(before);

  const newest = {
    id: 'bid-6',
    seq: 6,
    bidderNo: 3,
    pricePerCratePaise: 440_00,
    placedAt: inSeconds(0),
  };
  fakeApi.on(auctionRoutes.bids, aPage([newest]));
  await fakeLive.play(lotFrame('bid', lot, bidBy(3, 6, 440)), 1000, 1000);
  expect(screen.getByTestId('bid-history')).toHaveTextContent(/^Bidder 3.*440/);
  expect(fetches()).toBe(before + 1);
});

test('staff get no bid bar', async () => {
  await open(aLot(), { user: anOperator() });
  expect(screen.getByTestId('lot-price')).toHaveTextContent('₹400.00');
  expect(screen.queryByTestId('bid-bar')).toBeNull();
});

test('a lot that is gone says so', async () => {
  fakeApi.on(catalogueRoutes.lot, refuse(404, 'not_found'));
  await renderRoutes(routes, { url: '/lots/gone' });
  expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
});

describe('My bids', () => {
  const first = () => aLot({ ...bidBy(1, 2, 400), myBidderNo: 1, endsAt: inSeconds(10) });
  const second = () => aLot({ id: 'second', variety: 'Kesar', endsAt: inSeconds(12) });
  const rows = () => screen.getAllByTestId('lot-row');

  beforeEach(() =>
    fakeApi.on(auctionRoutes.myBids, { live: [second(), first()], upcoming: [], ended: [] }),
  );

  test('keeps the soonest first as extensions arrive', async () => {
    await renderRoutes(routes, { url: '/my-bids' });
    expect(rows()[0]).toHaveTextContent(/Royal Delicious.*Leading/);
    await fakeLive.play(lotFrame('bid', first(), { ...bidBy(2, 3, 410), endsAt: inSeconds(15) }));
    expect(rows()[1]).toHaveTextContent(/Royal Delicious.*Outbid/);
  });

  test('an alert opens its lot at once, from the copy in the list', async () => {
    fakeApi.on(catalogueRoutes.lot, () => new Promise(() => undefined));
    await renderRoutes(routes, { url: '/my-bids' });
    const notice = {
      id: 'n',
      kind: 'outbid',
      lotId: first().id,
      lotNo: 1,
      lotTitle: 'Apple',
      amountPaise: 420_00,
    };
    await fakeLive.play({ type: 'notice', notice });
    fireEvent.press(screen.getByText('outbid, new minimum ₹420.00'));
    await passTime(100);
    expect(screen.getByTestId('lot-price')).toHaveTextContent('₹400.00');
  });
});
