import { exploreRoutes } from '@fruit-auction/contract';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { clearComparison } from '@/stores/comparison';
import { fakeApi } from '../support/fakeApi';
import { fakeLive, lotFrame } from '../support/fakeLive';
import { MANDI } from '../support/fixtures';
import { passTime, setOffline } from '../support/render';
import { lotNumbered, offer, open, press } from './support';

const lots = [
  lotNumbered(1),
  lotNumbered(2, { grade: 'B', startPricePaise: 410_00 }),
  lotNumbered(3, { status: 'draft', endsAt: null, startPricePaise: 500_00 }),
  lotNumbered(4),
];
const lastSearch = () => fakeApi.calls(exploreRoutes.lots).at(-1).query;
const compare = (...some) => open(`/explore/compare?lots=${some.map(({ id }) => id)}`);

beforeEach(() => {
  clearComparison();
  offer(lots);
});

test('a cell opens its lots under the same filters, which are still set on return', async () => {
  const app = await open('/explore');
  expect(screen.getByText('Grade C\nSize XL')).toBeOnTheScreen();
  await press('Mango', 'radio');
  await press('Filters');
  await press('Live', 'radio');
  await press(MANDI.name, 'checkbox');
  await press('Done');
  expect(screen.getByRole('button', { name: 'Grade A\nSize L' })).toHaveTextContent(
    /₹20.00\/kg3 lots\s150 crates.*1 live$/,
  );
  await press('Grade A\nSize L');

  const filters = { fruit: 'Mango', status: 'live', mandiId: MANDI.id };
  expect(lastSearch()).toEqual({ ...filters, grade: 'A', size: 'L' });
  await press('Grade B', 'checkbox');
  expect(lastSearch()).toEqual({ ...filters, grade: 'A,B', size: 'L' });

  act(() => router.back());
  await passTime(400);
  expect(app.getSearchParams()).toEqual(filters);
  await press('Remove Live');
  expect(app.getSearchParams()).toEqual({ fruit: 'Mango', mandiId: MANDI.id });
});

test('a link with parts that make no sense still opens', async () => {
  await open('/explore/lots?fruit=APPLE%20&grade=Z&size=L&sort=best&mandiId=7');
  expect(lastSearch()).toEqual({ fruit: 'Apple', size: 'L' });
});

test('empty results offer to clear the filters', async () => {
  offer([]);
  await open('/explore/lots?fruit=Apple&grade=C&variety=Fuji');
  expect(screen.getByText('No lots match')).toBeOnTheScreen();
  await press('Clear filters');
  expect(lastSearch()).toEqual({ fruit: 'Apple' });
});

test('the grid stays on screen offline, and says how old it is', async () => {
  await open('/explore');
  await setOffline(true);
  expect(screen.getByText(/offline, last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Grade A\sSize L/ })).toBeOnTheScreen();
});

test('two or three lots can be compared, and a fourth is turned away', async () => {
  const app = await open('/explore/lots');
  await press('Compare lot 1');
  expect(screen.getByRole('button', { name: 'Pick one more' })).toBeDisabled();
  for (const lotNo of [2, 3, 4]) await press(`Compare lot ${lotNo}`);
  expect(screen.getByText(/You can compare up to 3 lots/)).toBeOnTheScreen();

  await press('Compare 3');
  expect(screen.getByText('₹20,705.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View lot 3' })).toBeOnTheScreen();
  await press('Bid on lot 2');
  expect(app.getPathname()).toBe(`/lots/${lots[1].id}`);
});

test('a comparison follows the bidding', async () => {
  await compare(lots[0], lots[1]);
  expect(screen.getByText('Lowest')).toBeOnTheScreen();

  await fakeLive.play(lotFrame('bid', lots[0], { seq: 2, pricePerCratePaise: 410_00 }), 400);
  expect(screen.getAllByText('₹20,705.00')).toHaveLength(2);
  expect(screen.queryByText('Lowest')).toBeNull();

  await fakeLive.play(lotFrame('lot_status', lots[1], { seq: 3, status: 'unsold' }), 400);
  expect(screen.queryByRole('button', { name: 'Bid on lot 2' })).toBeNull();
});

test('a deleted lot leaves the others to compare', async () => {
  await compare(lots[0], lotNumbered(9), lots[1]);
  expect(screen.getByText('A lot that you picked is no longer listed.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Bid on lot/ })).toHaveLength(2);
});
