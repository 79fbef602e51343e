import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { plainPicture } from '../server/test/lot-photo';
import {
  expectAccessible,
  expectNoText,
  expectText,
  openPhone,
  openPhoneOnFaultyNetwork,
  openWebMarket,
} from './support';

const market = await openWebMarket();
afterAll(market.close);
const operator = await market.operator();

const button = (page, name) => page.getByRole('button', { name, exact: true });
const lotsOf = async (sessionId) => (await operator.get(`/sessions/${sessionId}/lots`)).items;

async function pick(page, source, ...pictures) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  const buffers = await Promise.all(pictures.map((picture) => picture.jpeg().toBuffer()));
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await chooser).setFiles(files);
}

async function fillIn(page) {
  await page.getByLabel('Variety').fill('Royal Delicious');
  await page.getByRole('radio', { name: 'A', exact: true }).click();
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await page.getByLabel('Crates', { exact: true }).fill('50');
  await page.getByLabel('Net weight').fill('1000');
  await page.getByLabel('Start per crate').fill('400');
  await page.getByLabel('Min increment').fill('10');
}

test('acceptance 2: a new session and a lot with two photos, which appears in draft', async () => {
  const page = await openPhone(market, { as: operator });
  await button(page, 'New session').first().click();
  await page.getByRole('textbox', { name: 'Fruit' }).fill('Apple');
  await button(page, 'Create session').click();
  await button(page, 'Add lot').first().click();
  const sessionId = new URL(page.url()).searchParams.get('sessionId');

  const heldUpright = plainPicture('red', 4000, 3000).withMetadata({ orientation: 6 });
  await pick(page, 'Library', heldUpright, plainPicture('green', 800, 600));
  await expectText(page, 'Photos · 2 of 6');
  await fillIn(page);
  await expectAccessible(page);
  const sent = page.waitForResponse(/\/images\?/);
  await button(page, 'Save').click();
  await sent;
  await expectText(page, 'Draft');
  await expectNoText(page, 'uploading');

  const lots = await lotsOf(sessionId);
  expect(lots).toMatchObject([
    {
      status: 'draft',
      grade: 'A',
      size: 'L',
      crates: 50,
      startPricePaise: 400_00,
      minIncrementPaise: 10_00,
      images: [
        { width: 1200, height: 1600 },
        { width: 800, height: 600 },
      ],
    },
  ]);
  await page.goto(`/operator/lot-editor?sessionId=${sessionId}&lotId=${lots[0].id}`);
  for (const { thumbnailUrl } of lots[0].images) {
    await page.locator(`img[src$="${thumbnailUrl}"]`).evaluate((image) => image.decode());
  }
});

async function colourOf({ thumbnailUrl }) {
  const jpeg = Buffer.from(await (await fetch(market.url + thumbnailUrl)).arrayBuffer());
  const { channels } = await sharp(jpeg).stats();
  return channels.map(({ mean }) => (mean > 127 ? 'f' : '0')).join('');
}

test('three lots in a row, with the network cut during an upload, get each photo once', async () => {
  const session = await market.session();
  const path = `/operator/lot-editor?sessionId=${session.id}`;
  const { page, network } = await openPhoneOnFaultyNetwork(market, { as: operator, path });
  async function photograph(lotNo, ...colours) {
    await page.getByRole('heading', { name: `Lot ${lotNo}` }).waitFor();
    await pick(page, 'Library', ...colours.map((colour) => plainPicture(`#${colour}`)));
    await expectText(page, `Photos · ${colours.length} of 6`);
  }

  await photograph(1, 'f00', '0f0');
  await fillIn(page);
  // The worst moment for a cut: the server has the photo, and the phone does not know it.
  network.loseReplies({ only: '/api/v1/lots' });
  await button(page, 'Save and next').click();
  await expect
    .poll(async () => (await lotsOf(session.id))[0]?.images.length, { timeout: 30_000 })
    .toBe(1);
  network.drop({ only: '/api' });
  await expectText(page, 'Offline. Photos wait here');
  await expectText(page, '2 photos uploading');

  await photograph(2, '00f', 'ff0');
  await page.getByLabel('Crates', { exact: true }).fill('40');
  network.restore();
  await expectNoText(page, 'Offline.');
  await button(page, 'Save and next').click();
  await photograph(3, '0ff');
  await button(page, 'Save and next').click();
  await expectText(page, 'Lot 3 saved');
  await expectNoText(page, 'uploading');

  const listed = (await lotsOf(session.id)).map(async ({ lotNo, crates, images }) => [
    lotNo,
    crates,
    await Promise.all(images.map(colourOf)),
  ]);
  expect(await Promise.all(listed)).toEqual([
    [1, 50, ['f00', '0f0']],
    [2, 40, ['00f', 'ff0']],
    [3, 40, ['0ff']],
  ]);
});

test('discarding a lot takes its photos with it', async () => {
  const session = await market.session();
  const page = await openPhone(market, { as: operator, path: `/operator/sessions/${session.id}` });
  await button(page, 'Add lot').first().click();
  await pick(page, 'Open crate', plainPicture());
  await expectText(page, 'Photos · 1 of 6');
  await button(page, 'Back').last().click();
  await button(page, 'Discard').click();
  await button(page, 'Add lot').first().click();
  await expectText(page, 'Photos · 0 of 6');
});
