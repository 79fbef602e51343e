import { catalogueRoutes, exploreRoutes } from '@fruit-auction/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { CompareScreen } from '@/components/explore/CompareScreen';
import { ExploreScreen } from '@/components/explore/ExploreScreen';
import { GradeGuideScreen } from '@/components/explore/GradeGuideScreen';
import { GuideEditorScreen } from '@/components/explore/GuideEditorScreen';
import { PriceHistoryScreen } from '@/components/explore/PriceHistoryScreen';
import { ResultsScreen } from '@/components/explore/ResultsScreen';
import { fakeApi, refuse } from '../support/fakeApi';
import { aLot, aPage } from '../support/fixtures';
import { passTime, renderRoutes } from '../support/render';

const routes = {
  '(buyer)/explore': ExploreScreen,
  '(shared)/explore/lots': ResultsScreen,
  '(shared)/explore/prices': PriceHistoryScreen,
  '(shared)/explore/compare': CompareScreen,
  '(shared)/grade-guide': GradeGuideScreen,
  'admin/grade-guide': GuideEditorScreen,
};

export const open = (url, user = undefined) => renderRoutes(routes, { url, user });

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await passTime(400);
}

export const lotNumbered = (lotNo, changes = {}) =>
  aLot({ id: `00000000-0000-4000-8000-00000000c00${lotNo}`, lotNo, ...changes });

export const aPrice = (paisePerKg) => ({
  paisePerKg,
  lowPaisePerKg: paisePerKg - 5_00,
  highPaisePerKg: paisePerKg + 5_00,
});

export const aHistory = (byGrade = {}) => ({
  from: '2026-12-08',
  to: '2027-01-06',
  grades: ['A', 'B', 'C'].map((grade) => ({
    grade,
    sales: 0,
    price: null,
    days: [],
    mandis: [],
    ...byGrade[grade],
  })),
});

export function offer(lots) {
  fakeApi.on(exploreRoutes.fruits, {
    items: ['Apple', 'Mango'].map((fruit) => ({ fruit, lots: 3, liveLots: 1 })),
  });
  fakeApi.on(exploreRoutes.grid, {
    cells: [{ grade: 'A', size: 'L', lots: 3, liveLots: 1, crates: 150, lowestPaisePerKg: 20_00 }],
    varieties: ['Fuji', 'Royal Delicious'],
  });
  fakeApi.on(exploreRoutes.prices, aHistory());
  fakeApi.on(exploreRoutes.lots, aPage(lots, { totalLots: lots.length, totalCrates: 150 }));
  fakeApi.on(
    catalogueRoutes.lot,
    ({ params }) => lots.find(({ id }) => id === params.id) ?? refuse(404, 'not_found'),
  );
}
