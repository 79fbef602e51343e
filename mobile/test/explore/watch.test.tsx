import { exploreRoutes } from '@fruit-auction/contract';
import { screen } from '@testing-library/react-native';
import { WatchButton } from '@/components/explore/WatchButton';
import { fakeApi, refuse } from '../support/fakeApi';
import { aBuyer, aLot, anOperator } from '../support/fixtures';
import { renderScreen } from '../support/render';
import { press } from './support';

const upcoming = aLot({ status: 'draft', endsAt: null });

test('a buyer watches an upcoming lot, and stops', async () => {
  fakeApi.on(exploreRoutes.watch, {});
  fakeApi.on(exploreRoutes.unwatch, {});
  await renderScreen(<WatchButton lot={upcoming} />);
  await press('Watch lot 1');
  expect(screen.getByText('Watching this lot')).toBeOnTheScreen();
  await press('Stop watching lot 1');
  for (const route of [exploreRoutes.watch, exploreRoutes.unwatch]) {
    expect(fakeApi.calls(route)).toMatchObject([{ params: { id: upcoming.id } }]);
  }
});

test('a refused watch is undone, with the reason', async () => {
  fakeApi.on(exploreRoutes.watch, refuse(409, 'too_many_watched'));
  await renderScreen(<WatchButton lot={upcoming} />);
  await press('Watch lot 1');
  expect(screen.getByText(/watching too many lots/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Watch lot 1' })).toBeOnTheScreen();
});

test.each([
  ['a live lot', aLot(), aBuyer()],
  ['staff', upcoming, anOperator()],
])('there is no watching for %s', async (_name, lot, user) => {
  await renderScreen(<WatchButton lot={lot} />, { user });
  expect(screen.queryByRole('button')).toBeNull();
});
