import { afterAll, expect, test } from 'vitest';
import { expectAccessible, expectText, openPhone, openWebMarket } from './support';

const market = await openWebMarket();
afterAll(market.close);

const PATIENTLY = { timeout: 30_000 };

test('a muted alert is honoured by the server and survives a reload', async () => {
  const buyer = await market.buyer();
  const page = await openPhone(market, { as: buyer, path: '/settings' });
  await page.getByRole('switch', { name: 'I am outbid', checked: true }).click();
  await expectAccessible(page);
  await expect
    .poll(async () => (await buyer.get('/me')).mutedAlerts, PATIENTLY)
    .toEqual(['outbid']);

  const lot = await market.liveLot();
  await buyer.bid(lot, 400_00);
  await (await market.buyer()).bid(lot, 410_00);
  expect(await buyer.get('/notices')).toMatchObject({
    items: [{ kind: 'outbid' }],
    unreadCount: 0,
  });
  await page.reload();
  await page.getByRole('switch', { name: 'I am outbid', checked: false }).waitFor();
});

test('Hindi and the dark theme apply at once and are remembered', async () => {
  const buyer = await market.buyer();
  const page = await openPhone(market, { as: buyer, path: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expectText(page, 'मुझसे ऊँची बोली लगे');
  await expect.poll(async () => (await buyer.get('/me')).language, PATIENTLY).toBe('hi');

  await page.reload();
  await page.getByRole('button', { name: 'आपका डेटा' }).click();
  await expectText(page, '180 दिन');
  const ground = await page
    .getByRole('main')
    .last()
    .evaluate((main) => getComputedStyle(main).backgroundColor);
  expect(ground).toBe('rgb(0, 0, 0)');
  await expectAccessible(page);
});

test('a phone set to Hindi starts in Hindi, refusals included', async () => {
  const page = await openPhone(market, { language: 'hi' });
  await page.getByRole('textbox', { name: 'फ़ोन नंबर या ई-मेल' }).fill('९८७६५ ४३२१०');
  await page.getByRole('button', { name: 'कोड भेजें' }).click();
  await page.getByRole('textbox', { name: 'वन-टाइम कोड' }).fill('123456');
  await page.getByRole('button', { name: 'साइन इन करें' }).click();
  await expectText(page, /कोड.*(गलत|ग़लत|सही नहीं)/);
});

test('a buyer edits the profile, then signs out for good', async () => {
  const buyer = await market.buyer();
  const page = await openPhone(market, { as: buyer, path: '/settings' });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Business name' }).fill('Sharma <Fresh> & Co');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expectText(page, 'Sharma <Fresh> & Co');
  await expectText(page, /^Approved$/);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expectText(page, 'Sign out of this phone?');
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await page.waitForURL('**/sign-in');
  expect((await buyer.send('GET', '/me')).status).toBe(401);
});
