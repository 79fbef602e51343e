import { accountRoutes, auctionRoutes, closeCodes, systemRoutes } from '@fruit-auction/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { retryDelayMs } from '@/api/live/socket';
import { BidBar } from '@/components/bidding/BidBar';
import { Countdown } from '@/components/bidding/Countdown';
import { LivePrice } from '@/components/bidding/LivePrice';
import { currentSession } from '@/stores/session';
import { fakeApi } from '../support/fakeApi';
import { fakeLive, lotFrame } from '../support/fakeLive';
import { aLot, inSeconds } from '../support/fixtures';
import { passTime, renderScreen } from '../support/render';

const show = (lot = aLot()) =>
  renderScreen(
    <>
      <LivePrice lot={lot} />
      <Countdown lot={lot} />
      <BidBar lot={lot} />
    </>,
  );

const creditFetches = () => fakeApi.calls(auctionRoutes.credit).length;

test('everything that shows a lot shares one socket and one subscription', async () => {
  await show();
  expect(fakeLive.connections()).toBe(1);
  expect(fakeLive.sent('sub')).toEqual([{ type: 'sub', lotId: aLot().id }]);
});

test('a stale frame is dropped', async () => {
  const lot = aLot();
  await show(lot);
  await fakeLive.play(
    lotFrame('bid', lot, { seq: 3, pricePerCratePaise: 420_00 }),
    lotFrame('bid', lot, { seq: 2, pricePerCratePaise: 410_00 }),
  );
  expect(screen.getByText('₹420.00')).toBeOnTheScreen();
});

test.each([0, 1000, 2900])(
  'a link that falls silent %i ms after a ping is noticed within 10 s',
  async (ms) => {
    await show();
    await passTime(60_000 - 200 + ms);
    expect(fakeLive.connections()).toBe(1);
    fakeLive.silent = true;
    await passTime(10_000);
    expect(screen.getByText('reconnecting')).toBeOnTheScreen();
    expect(screen.getByTestId('bid-button')).toBeDisabled();

    const before = creditFetches();
    fakeLive.silent = false;
    await passTime(15_000);
    expect(screen.getByTestId('bid-button')).toBeEnabled();
    expect(fakeLive.sent('sub')).toHaveLength(2);
    expect(creditFetches()).toBeGreaterThan(before);
  },
);

test('retries double up to 8 s, each with a random half', () => {
  const delays = (random) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);
    return [0, 1, 2, 3, 4, 50].map(retryDelayMs);
  };
  expect(delays(0)).toEqual([250, 500, 1000, 2000, 4000, 4000]);
  expect(delays(1)).toEqual([500, 1000, 2000, 4000, 8000, 8000]);
  Math.random.mockRestore();
});

test('a minute without a server makes few attempts', async () => {
  await show();
  fakeApi.offline = true;
  await fakeLive.drop();
  await passTime(60_000);
  expect(fakeLive.connections()).toBeGreaterThan(9);
  expect(fakeLive.connections()).toBeLessThan(21);
});

test('a refused token is refreshed and the link comes back', async () => {
  await show();
  fakeApi.accessToken = 'renewed';
  await fakeLive.drop(closeCodes.unauthorised);
  await passTime(1000);
  expect(fakeApi.calls(accountRoutes.refresh)).toHaveLength(1);
  expect(currentSession().accessToken).toBe('renewed');
  expect(screen.getByTestId('bid-button')).toBeEnabled();
});

test('after a spell in the background, the old link is not trusted', async () => {
  await show();
  const before = creditFetches();
  jest.setSystemTime(Date.now() + 30_000);
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.getByText('reconnecting')).toBeOnTheScreen();
  await passTime(200);
  expect(fakeLive.connections()).toBe(2);
  expect(fakeLive.sent('sub')).toHaveLength(2);
  expect(creditFetches()).toBeGreaterThan(before);
});

test.each([600, -600])(
  'with the server %i s ahead, the countdown and validUntil follow it',
  async (ahead) => {
    fakeLive.serverAheadMs = ahead * 1000;
    fakeApi.on(systemRoutes.health, () => ({ serverTime: inSeconds(ahead) }));
    await show(aLot({ endsAt: inSeconds(ahead + 90) }));
    await passTime(4900);
    expect(screen.getByText('1:25')).toBeOnTheScreen();

    fireEvent.press(screen.getByTestId('bid-button'));
    await passTime(400);
    fireEvent.press(screen.getByTestId('confirm-bid'));
    await passTime(0);
    expect(fakeLive.sent('bid')[0].validUntil).toBe(inSeconds(ahead + 6));
  },
);
