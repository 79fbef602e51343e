import { exploreRoutes } from '@fruit-auction/contract';
import { screen } from '@testing-library/react-native';
import { PriceStanding } from '@/components/explore/PriceStanding';
import { priceTicks, spreadApart, unbrokenRuns } from '@/utils/priceChart';
import { fakeApi } from '../support/fakeApi';
import { fakeLive, lotFrame } from '../support/fakeLive';
import { aLot, MANDI } from '../support/fixtures';
import { renderScreen } from '../support/render';
import { aHistory, aPrice, open, press } from './support';

const sold = (day, paisePerKg = 100_00) => ({ day, sales: 2, paisePerKg });

test('the history has a table behind its chart, and says where sales are too few', async () => {
  fakeApi.on(
    exploreRoutes.prices,
    aHistory({
      A: {
        sales: 4,
        price: aPrice(100_00),
        days: [sold('2027-01-02', 98_50), sold('2027-01-05', 101_50)],
        mandis: [{ mandi: MANDI, sales: 4, price: aPrice(100_00) }],
      },
      B: { sales: 2, days: [sold('2027-01-05', 80_00)] },
    }),
  );
  await open('/explore/prices?fruit=Apple');
  expect(screen.getByTestId('grade-A-price')).toHaveTextContent(
    /₹100.00.*4 sales ₹95.00 to ₹105.00/,
  );
  expect(screen.getByTestId('grade-B-price')).toHaveTextContent(/Too few sales2 sales$/);
  expect(screen.getByTestId('grade-C-price')).toHaveTextContent(/No sales$/);
  expect(screen.getByTestId('mandi-price')).toHaveTextContent(/^Azadpur₹100.00/);
  expect(screen.getByRole('img', { name: /from 8 Dec to 6 Jan/ })).not.toHaveTextContent(/B/);

  await press('Table');
  expect(screen.getByLabelText('₹/kg by day')).toHaveTextContent(
    /5 Jan₹101.502 sales₹80.002 sales–2 Jan₹98.502 sales––$/,
  );
  await press('90 days', 'tab');
  await press('Size L', 'checkbox');
  expect(fakeApi.calls(exploreRoutes.prices).at(-1).query).toEqual({
    fruit: 'Apple',
    days: 90,
    size: 'L',
  });
});

test("a lot's standing follows its bids", async () => {
  const lot = aLot();
  fakeApi.on(exploreRoutes.recentSales, { sales: 12, price: aPrice(25_00) });
  await renderScreen(<PriceStanding lot={lot} />);
  expect(screen.getByText('20% below the recent average')).toBeOnTheScreen();
  await fakeLive.play(lotFrame('bid', lot, { seq: 2, pricePerCratePaise: 500_00 }), 400);
  expect(screen.getByText('Level with the recent average')).toBeOnTheScreen();
  await fakeLive.play(lotFrame('bid', lot, { seq: 3, pricePerCratePaise: 550_00 }), 400);
  expect(screen.getByText('10% above the recent average')).toBeOnTheScreen();
});

test('a lot has no standing against two sales', async () => {
  fakeApi.on(exploreRoutes.recentSales, { sales: 2, price: null });
  await renderScreen(<PriceStanding lot={aLot()} />);
  expect(screen.getByText(/^Too few sales to compare: 2 of Grade A, Size L/)).toBeOnTheScreen();
});

describe('the chart', () => {
  test('draws no line across a day without a sale', () => {
    const days = ['2026-12-31', '2027-01-01', '2027-01-03'].map((day) => sold(day));
    expect(unbrokenRuns(days)).toEqual([[days[0], days[1]], [days[2]]]);
  });

  test.each([
    [
      [54_00, 118_00],
      [40_00, 60_00, 80_00, 100_00, 120_00],
    ],
    [[20_00], [20_00, 21_00]],
    [
      [1, 30],
      [0, 1_00],
    ],
  ])('puts %j on a round scale', (prices, ticks) => {
    expect(priceTicks(prices)).toEqual(ticks);
  });

  test("keeps the grades' letters apart", () => {
    expect(spreadApart([50, 45, 120], 16)).toEqual([61, 45, 120]);
  });
});
