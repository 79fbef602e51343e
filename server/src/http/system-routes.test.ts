import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);

test('health gives the server time', async () => {
  expect(await market.anonymous.get('/health')).toEqual({ serverTime: '2027-01-06T04:30:00.000Z' });
});

test('OpenAPI is generated from the routes', async () => {
  const { paths } = await market.anonymous.get('/openapi.json');
  expect(paths['/api/v1/info'].get.responses['200']).toBeDefined();
});

test('an unknown route is a 404 in the usual shape', async () => {
  expect(await market.anonymous.send('GET', '/nowhere')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
