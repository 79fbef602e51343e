import { exploreRoutes } from '@fruit-auction/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { GradeBadge } from '@/components/explore/GradeBadge';
import { defaultWording, shownWording } from '@/utils/guideWording';
import { fakeApi, NO_REPLY } from '../support/fakeApi';
import { aLot, anAdmin } from '../support/fixtures';
import { renderScreen } from '../support/render';
import { offer, open, press } from './support';

const aGuide = (wording = {}) => ({ fruit: 'Apple', wording, samples: [aLot()] });

test('a badge opens the guide at its fruit, grade and size', async () => {
  const app = await renderScreen(<GradeBadge fruit="Custard Apple" grade="B" size="L" />);
  await press('Grade B · Size L: open the grade guide');
  expect(app.getPathname()).toBe('/grade-guide');
  expect(app.getSearchParams()).toMatchObject({ fruit: 'Custard Apple', grade: 'B', size: 'L' });
});

test("the guide is the market's own, with the admin's words over the defaults", async () => {
  fakeApi.on(exploreRoutes.guide, aGuide({ en: { A: 'Full red {{only}}' } }));
  await open('/grade-guide?fruit=Apple');
  for (const text of [/not an official standard/, 'Full red {{only}}', '70 to 80 mm across.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('No lot yet')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Edit the guide' })).toBeNull();
});

test('any fruit has default wording in both languages', () => {
  expect(defaultWording('Mango', 'hi').XL).toBe('400 ग्राम प्रति फल से ज़्यादा।');
  expect(defaultWording('Kiwi', 'en')).toMatchObject({
    A: expect.stringContaining('marks and bruises'),
    S: 'Among the smallest of its variety.',
  });
});

test('an entry reworded in one language is never contradicted by the default of the other', () => {
  const guide = aGuide({ en: { XL: 'Over 90 mm', A: 'Full red' }, hi: { A: 'पूरा लाल' } });
  expect(shownWording(guide, 'hi')).toMatchObject({ XL: 'Over 90 mm', A: 'पूरा लाल' });
  expect(shownWording(guide, 'en').A).toBe('Full red');
});

describe('the editor', () => {
  const lastSaved = () => fakeApi.calls(exploreRoutes.editGuide).at(-1).body;
  beforeEach(async () => {
    offer([]);
    fakeApi.on(exploreRoutes.guide, aGuide({ en: { A: 'Full red' } }));
    fakeApi.on(exploreRoutes.editGuide, ({ body }) => aGuide({ en: body.wording }));
    await open('/admin/grade-guide', anAdmin());
    fireEvent.changeText(screen.getByLabelText('Size XL'), 'Over 90 mm');
  });

  test('saves only what differs from the default', async () => {
    await press('Save');
    const wording = { A: 'Full red', XL: 'Over 90 mm' };
    expect(lastSaved()).toEqual({ fruit: 'Apple', language: 'en', wording });

    await press('Restore the default wording');
    await press('Save');
    expect(lastSaved().wording).toEqual({});
  });

  test('loses nothing to a failed save or a change of language', async () => {
    fakeApi.on(exploreRoutes.editGuide, NO_REPLY);
    await press('Save');
    await press('Hindi', 'radio');
    await press('Keep editing');
    expect(screen.getByLabelText('Size XL')).toHaveDisplayValue('Over 90 mm');
  });
});
