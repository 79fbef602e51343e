import { auctionRoutes } from '@fruit-auction/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { BidBar } from '@/components/bidding/BidBar';
import { StandingBadge } from '@/components/bidding/StandingBadge';
import { fakeApi } from '../support/fakeApi';
import { fakeLive, lotFrame } from '../support/fakeLive';
import { aBuyer, aCredit, aLot, inSeconds } from '../support/fixtures';
import { passTime, renderScreen, setOffline } from '../support/render';

const RIVAL_AT_400 = {
  seq: 2,
  highBidId: 'a',
  pricePerCratePaise: 400_00,
  highBidderNo: 1,
  bidCount: 1,
};

const show = (lot = aLot(), options = {}) =>
  renderScreen(
    <>
      <StandingBadge lot={lot} />
      <BidBar lot={lot} />
    </>,
    options,
  );

const bidButton = () => screen.getByTestId('bid-button');
const confirmButton = () => screen.getByTestId('confirm-bid');

async function press(element) {
  fireEvent.press(element);
  await passTime(400);
}

async function typePrice(text) {
  await press(screen.getByRole('button', { name: 'Type a price' }));
  fireEvent.changeText(screen.getByLabelText('Bid per crate'), text);
}

async function bidTheMinimum() {
  await press(bidButton());
  await press(confirmButton());
  return fakeLive.sent('bid').at(-1);
}

const accepted = ({ lotId, pricePerCratePaise }) => ({
  id: 'mine',
  lotId,
  seq: 5,
  pricePerCratePaise,
  placedAt: inSeconds(0),
  endsAt: inSeconds(100),
  bidderNo: 2,
  mine: true,
  bidderName: null,
});

test('shows the whole cost, sends the shown price, and leads once the server accepts', async () => {
  await show(aLot(RIVAL_AT_400));
  await press(bidButton());
  for (const amount of ['₹20.50', '₹20,500.00', '₹205.00', '₹20,705.00', '₹79,500.00']) {
    expect(screen.getByText(amount)).toBeOnTheScreen();
  }
  await press(confirmButton());
  const [sent] = fakeLive.sent('bid');
  expect(sent.pricePerCratePaise).toBe(410_00);
  expect(Date.parse(sent.validUntil)).toBeGreaterThan(Date.now());
  expect(screen.queryByText('Leading')).toBeNull();

  await fakeLive.play({ type: 'ack', requestId: sent.requestId, bid: accepted(sent) });
  expect(screen.getByText('Leading')).toBeOnTheScreen();
  expect(screen.queryByTestId('confirm-bid')).toBeNull();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('a double tap on the bid button does not confirm', async () => {
  await show();
  fireEvent.press(bidButton());
  fireEvent.press(confirmButton());
  await passTime(1000);
  expect(fakeLive.sent('bid')).toEqual([]);
});

test('a price that moves during the confirmation is reported and never followed', async () => {
  const lot = aLot();
  await show(lot);
  await press(bidButton());
  await fakeLive.play(lotFrame('bid', lot, RIVAL_AT_400));
  expect(screen.getByText('The price moved to ₹400.00')).toBeOnTheScreen();
  expect(confirmButton()).toHaveTextContent('Confirm ₹400.00outbid, new minimum ₹410.00');
  expect(confirmButton()).toBeDisabled();

  await press(screen.getByRole('button', { name: 'Minimum' }));
  await press(confirmButton());
  expect(fakeLive.sent('bid')).toMatchObject([{ pricePerCratePaise: 410_00 }]);
});

test.each([
  ['Rs. 415/-', 415_00],
  ['४१०.५', 410_50],
])('reads %s as typed', async (text, pricePerCratePaise) => {
  await show();
  await typePrice(text);
  await press(confirmButton());
  expect(fakeLive.sent('bid')).toMatchObject([{ pricePerCratePaise }]);
});

test.each([
  ['390', 'minimum ₹400.00'],
  ['410.555', 'Too many decimal places'],
  ['2001', 'credit limit reached, pay to continue'],
])('refuses %s with "%s"', async (text, message) => {
  await show();
  await typePrice(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(confirmButton()).toBeDisabled();
});

test.each([
  ['awaiting approval', {}, { buyerStatus: 'pending' }],
  ['account suspended', {}, { buyerStatus: 'suspended' }],
  ['bidding has not started', { status: 'draft', endsAt: null }, {}],
  ['bidding has closed', { status: 'unsold' }, {}],
  ['credit limit reached, pay to continue', { crates: 251 }, {}],
])('the disabled button says "%s"', async (reason, lot, user) => {
  await show(aLot(lot), { user: aBuyer(user) });
  expect(bidButton()).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('bidding stops in airplane mode and comes back with the network', async () => {
  await show();
  await setOffline(true);
  expect(bidButton()).toBeDisabled();
  expect(screen.getByText('offline')).toBeOnTheScreen();
  await setOffline(false);
  expect(bidButton()).toBeEnabled();
});

test('raising my own lead asks first, and does not count the lead twice', async () => {
  const lot = aLot({ ...RIVAL_AT_400, myBidderNo: 1 });
  const holds = [{ lotId: lot.id, heldPaise: 20_000_00 }];
  fakeApi.on(auctionRoutes.credit, aCredit({ creditLimitPaise: 20_500_00, holds }));
  await show(lot);
  expect(await bidTheMinimum()).toBeUndefined();
  expect(screen.getByText('You already lead')).toBeOnTheScreen();
  await press(screen.getByRole('button', { name: 'Raise to ₹410.00' }));
  expect(fakeLive.sent('bid')).toMatchObject([{ pricePerCratePaise: 410_00 }]);
});

test('over one and a half times the minimum asks again, and exactly that does not', async () => {
  await show();
  await typePrice('600.01');
  await press(confirmButton());
  await press(screen.getByRole('button', { name: 'Cancel' }));
  expect(fakeLive.sent('bid')).toEqual([]);
  fireEvent.changeText(screen.getByLabelText('Bid per crate'), '600');
  await press(confirmButton());
  expect(fakeLive.sent('bid')).toMatchObject([{ pricePerCratePaise: 600_00 }]);
});

test('the loser of a tie reads the new minimum', async () => {
  await show();
  const { requestId } = await bidTheMinimum();
  await fakeLive.play({
    type: 'rejected',
    requestId,
    code: 'outbid',
    message: '',
    minimumPaise: 410_00,
  });
  expect(screen.getByText('outbid, new minimum ₹410.00')).toBeOnTheScreen();
});

test('a credit refusal offers the shortfall and carries the lot to Payment', async () => {
  const holds = [{ lotId: 'another', heldPaise: 30_000_00 }];
  fakeApi.on(auctionRoutes.credit, aCredit({ outstandingPaise: 50_500_00, holds }));
  const app = await show();
  await press(screen.getByRole('button', { name: 'See the credit needed' }));
  expect(screen.getByText('Short by ₹500.00')).toBeOnTheScreen();
  expect(screen.getByText('Your leading bids hold ₹30,000.00.')).toBeOnTheScreen();
  await press(screen.getByRole('button', { name: 'Pay ₹500.00' }));
  expect(app.getPathname()).toBe('/pay');
  expect(app.getSearchParams()).toMatchObject({ amountPaise: '50000', lotId: aLot().id });
});

test('with nothing to pay, a credit refusal says whom to call', async () => {
  await show(aLot({ crates: 251 }));
  await press(screen.getByRole('button', { name: 'See the credit needed' }));
  expect(
    screen.getByText(/limit must be raised. Call Test Market, 011 2345 6789/),
  ).toBeOnTheScreen();
});

describe('a bid whose reply is lost', () => {
  const undecided = { outcome: 'undecided', bid: null };

  test.each([
    ['silence', () => passTime(3000)],
    ['a dropped link', () => fakeLive.drop()],
    [
      'a lost commit',
      (requestId) => fakeLive.play({ type: 'rejected', requestId, code: 'unconfirmed' }),
    ],
  ])('is checked after %s, and never sent again', async (_cause, lose) => {
    fakeApi.on(auctionRoutes.findBid, undecided);
    await show();
    const sent = await bidTheMinimum();
    await lose(sent.requestId);
    await passTime(2000);
    expect(screen.getByText('checking your bid')).toBeOnTheScreen();
    expect(bidButton()).toBeDisabled();

    fakeApi.on(auctionRoutes.findBid, { outcome: 'placed', bid: accepted(sent) });
    expect(await screen.findByText('Your bid of ₹400.00 was placed')).toBeOnTheScreen();
    expect(screen.getByText('Leading')).toBeOnTheScreen();
    expect(fakeLive.sent('bid')).toHaveLength(1);
    expect(fakeApi.calls(auctionRoutes.findBid)[0].params.requestId).toBe(sent.requestId);
  });

  test('says so when it never arrived', async () => {
    fakeApi.on(auctionRoutes.findBid, { outcome: 'not_placed', bid: null });
    await show();
    await bidTheMinimum();
    expect(await screen.findByText('Your bid was not placed')).toBeOnTheScreen();
    expect(bidButton()).toBeEnabled();
  });

  test('cannot undo a newer price when its answer comes late', async () => {
    const lot = aLot();
    await show(lot);
    const sent = await bidTheMinimum();
    await fakeLive.play(
      lotFrame('bid', lot, { ...RIVAL_AT_400, seq: 6, pricePerCratePaise: 450_00 }),
      { type: 'ack', requestId: sent.requestId, bid: accepted(sent) },
    );
    expect(screen.getByText('Outbid')).toBeOnTheScreen();
    expect(screen.getByText('Bid ₹460.00')).toBeOnTheScreen();
  });
});
