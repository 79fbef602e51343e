import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { DAY_MS } from '@fruit-auction/contract';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startHttpStandIn } from '../../test/http-stand-in';
import { openMarket } from '../../test/market';
import { logins, rateCounters, signInCodes } from '../db/schema/accounts';
import { forgetExpiredSignIns } from './clean-up';
import { CODE_MS, codeLimits } from './codes';
import { accountEnv } from './settings';

const mails = [];
const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  async onData(stream, session, done) {
    mails.push({ to: session.envelope.rcptTo.map((to) => to.address), text: await text(stream) });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const gateway = await startHttpStandIn();

const env = {
  AUTH_SECRET: 'thirty-two characters for a test',
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  MAIL_FROM: 'Market <codes@example.com>',
  SMS_URL: `${gateway.url}/send?password=gateway-password&to={{to}}&text={{text}}&pe={{entityId}}&tpl={{templateId}}`,
  SMS_DLT_ENTITY_ID: '1101',
  SMS_DLT_TEMPLATE_ID: '1107',
};
const market = await openMarket({ config: { mode: 'real' } });
const logged = [];
market.ctx.log = pino({}, { write: (line) => logged.push(line) });
const configure = (changes = {}) => {
  market.ctx.config.accounts = accountEnv.parse({ ...env, ...changes });
};

afterAll(async () => {
  await market.close();
  gateway.close();
  smtp.close();
});
beforeEach(async () => {
  configure();
  gateway.answer = () => ({ status: 202 });
  await market.jump(DAY_MS);
});

const PHONE = '9876543210';
const ask = (identifier = PHONE) => market.anonymous.send('POST', '/auth/otp', { identifier });
const verify = (code, identifier = PHONE) =>
  market.anonymous.send('POST', '/auth/verify', { identifier, code });
const lastSms = () => Object.fromEntries(gateway.requests.at(-1).url.searchParams);
const otherThan = (code) => (code === '111111' ? '222222' : '111111');
async function newCode() {
  expect((await ask()).status).toBe(200);
  return lastSms().text.match(/\d{6}/)[0];
}

describe('a code', () => {
  test('works once, even when sent several times at the same moment', async () => {
    const code = await newCode();
    const replies = await Promise.all([1, 2, 3].map(() => verify(code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('is never 000000, and opens no other account', async () => {
    expect((await verify('000000')).status).toBe(400);
    const code = await newCode();
    expect((await verify('000000')).body.code).toBe('wrong_code');
    expect((await verify(code, '9876543211')).status).toBe(400);
  });

  test('is stored hashed', async () => {
    const code = await newCode();
    const stored = await market.ctx.db.select().from(signInCodes);
    expect(stored.length).toBeGreaterThan(0);
    for (const { codeHash } of stored) expect(codeHash).not.toContain(code);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answers %i', async (wrongTries, status) => {
    const code = await newCode();
    await Promise.all(Array.from({ length: wrongTries }, () => verify(otherThan(code))));
    expect((await verify(code)).status).toBe(status);
  });

  test('lasts five minutes', async () => {
    const inTime = await newCode();
    await market.jump(CODE_MS - 1);
    expect((await verify(inTime)).status).toBe(200);
    const late = await newCode();
    await market.jump(CODE_MS);
    expect((await verify(late)).body.code).toBe('code_expired');
  });

  test('is replaced by the next one', async () => {
    const first = await newCode();
    let second = await newCode();
    while (second === first) second = await newCode();
    expect((await verify(first)).body.code).toBe('wrong_code');
    expect((await verify(second)).status).toBe(200);
  });
});

describe('limits', () => {
  test('a number gets five codes in ten minutes, however it is typed', async () => {
    for (let sent = 0; sent < 5; sent++) await newCode();
    const sentBefore = gateway.requests.length;
    expect(await ask('+91 98765 43210')).toMatchObject({ status: 429, body: { waitMinutes: 10 } });
    expect(gateway.requests).toHaveLength(sentBefore);
    await market.jump(codeLimits.burst.windowMs);
    expect((await ask()).status).toBe(200);
  });

  test('and twenty in a day', async () => {
    for (let sent = 0; sent < 20; sent++) {
      await newCode();
      await market.jump(codeLimits.burst.windowMs);
    }
    expect((await ask()).status).toBe(429);
  });

  test('a whole mandi can sign in from one address, up to its limit', async () => {
    for (let buyer = 10; buyer < 70; buyer++)
      expect((await ask(`98765432${buyer}`)).status).toBe(200);
    await market.ctx.db.update(rateCounters).set({ count: codeLimits.sendsByAddress.most });
    expect((await ask('9876543299')).status).toBe(429);
  });

  test('expired codes, counters and logins are cleared away', async () => {
    const counts = () =>
      Promise.all([signInCodes, rateCounters, logins].map((table) => market.ctx.db.$count(table)));
    await verify(await newCode());
    await forgetExpiredSignIns.run(market.ctx);
    expect(await counts()).not.toContain(0);
    await market.jump(31 * DAY_MS);
    await forgetExpiredSignIns.run(market.ctx);
    expect(await counts()).toEqual([0, 0, 0]);
  });
});

describe('delivery', () => {
  test('an e-mail carries the code to that one address', async () => {
    await ask(' Buyer+Fruit@Example.com ');
    expect(mails.at(-1).to).toEqual(['buyer+fruit@example.com']);
    const [, code] = mails.at(-1).text.match(/(\d{6}) is your sign-in code/);
    expect((await verify(code, 'buyer+fruit@example.com')).status).toBe(200);
  });

  const wording = 'A&B "फल" मंडी: {{code}} is 100% yours\\';
  const filled = expect.stringMatching(/^A&B "फल" मंडी: \d{6} is 100% yours\\$/);

  test('an SMS carries the DLT ids and the exact registered wording', async () => {
    configure({ SMS_TEXT: wording });
    await ask();
    expect(lastSms()).toMatchObject({ to: '+919876543210', text: filled, pe: '1101', tpl: '1107' });
  });

  test.each([
    [
      '{"to":"{{toLocal}}","text":"{{text}}","dlt":"{{entityId}}/{{templateId}}"}',
      'application/json',
      JSON.parse,
    ],
    [
      'to={{toLocal}}&text={{text}}&dlt={{entityId}}/{{templateId}}',
      'application/x-www-form-urlencoded',
      (body) => Object.fromEntries(new URLSearchParams(body)),
    ],
  ])('a gateway can take a POST of %s', async (SMS_BODY, type, read) => {
    const SMS_HEADERS = 'Authorization: Basic a:b | X-Route: otp';
    configure({ SMS_URL: gateway.url, SMS_BODY, SMS_HEADERS, SMS_TEXT: wording });
    await ask();
    const { method, headers, body } = gateway.requests.at(-1);
    expect(method).toBe('POST');
    expect(headers).toMatchObject({
      'content-type': type,
      authorization: 'Basic a:b',
      'x-route': 'otp',
    });
    expect(read(body)).toEqual({ to: PHONE, text: filled, dlt: '1101/1107' });
  });

  test('a failed send says so, keeps the last code, and logs no secret', async () => {
    const code = await newCode();
    gateway.answer = ({ url }) => ({ status: 403, body: url.href });
    expect(await ask()).toMatchObject({ status: 503, body: { code: 'code_not_sent' } });
    expect(logged.at(-1)).toContain('"responseCode":403');
    expect(logged.at(-1)).not.toMatch(/gateway-password|9876543210|sign-in code/);
    expect((await verify(code)).status).toBe(200);
  });

  test("a gateway's outage does not use up the day's codes", async () => {
    gateway.answer = () => ({ status: 503 });
    for (let tried = 0; tried < 20; tried++) {
      await ask();
      await market.jump(codeLimits.burst.windowMs);
    }
    gateway.answer = () => ({ status: 202 });
    expect((await ask()).status).toBe(200);
  });

  test('a 200 without the success text is a failure', async () => {
    configure({ SMS_SUCCESS_TEXT: 'queued' });
    gateway.answer = () => ({ body: 'no balance' });
    expect((await ask()).status).toBe(503);
    gateway.answer = () => ({ body: '{"state":"queued"}' });
    expect((await ask()).status).toBe(200);
  });

  test('a mail server that cannot prove who it is gets no code when TLS is required', async () => {
    configure({ SMTP_URL: `${env.SMTP_URL}?requireTLS=true` });
    smtp.on('error', () => undefined);
    expect((await ask('buyer@example.com')).status).toBe(503);
  });

  test('with one channel only, the other kind of identifier is told what to use', async () => {
    configure({ SMS_URL: undefined });
    expect((await ask()).body).toMatchObject({ code: 'no_sms', field: 'identifier' });
    configure({ SMTP_URL: undefined });
    expect((await ask('buyer@example.com')).body.code).toBe('no_mail');
  });
});

describe('settings', () => {
  const named = (settings) =>
    accountEnv.safeParse(settings).error?.issues.map(({ path }) => path[0]);

  test('an empty environment names the secret and the missing channel together', () => {
    expect(named({})).toEqual(['AUTH_SECRET', 'SMTP_URL']);
  });

  test.each([
    [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET'],
    [{ MAIL_FROM: undefined }, 'MAIL_FROM'],
    [{ SMS_TEXT: 'no code here' }, 'SMS_TEXT'],
    [{ SMS_DLT_ENTITY_ID: undefined }, 'SMS_DLT_ENTITY_ID'],
    [{ SMS_URL: env.SMS_URL.replace('{{to}}', '{{phone}}') }, 'SMS_URL'],
    [{ SMS_HEADERS: 'just-a-key' }, 'SMS_HEADERS'],
  ])('%o is refused', (changes, name) => {
    expect(named({ ...env, ...changes })).toContain(name);
  });
});
