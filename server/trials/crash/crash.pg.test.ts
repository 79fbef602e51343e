import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { audit } from '../../src/audit/audit';
import { createRandom } from '../../src/demo/random';
import { startCluster } from './cluster';
import { PAYMENT_PAISE, startTrading } from './trading';

const seed = Number(process.env.SEED ?? 1);
const faultCount = Number(process.env.FAULTS ?? 6);
const OUTAGE_MS = 6_000;
const patiently = { timeout: 60_000, interval: 250 };

function faults({ postgres, servers, query }, trading) {
  /** Every lot that was running when `stop` took effect must come back live, with its minute. */
  async function outage(stop, resume) {
    await trading.startLot();
    const [{ beforeMs }] = await query(
      `select (extract(epoch from now()) * 1000)::bigint as "beforeMs"`,
    );
    const running = await query(
      `select id from lots where status = 'live' and ends_at > now() + interval '3 seconds'`,
    );
    await stop();
    await resume();
    const backAt = new Date(beforeMs + OUTAGE_MS).toISOString();
    await expect
      .poll(() => query(`select 1 from heartbeat where beat_at > '${backAt}'`), patiently)
      .toHaveLength(1);
    const spared = await query(
      `select id from lots where status = 'live' and ends_at >= '${backAt}'::timestamptz + interval '60 seconds'`,
    );
    expect(spared).toEqual(expect.arrayContaining(running));
    return running.length;
  }

  /** A lot ends while no server is listening, and every phone must still learn of it. */
  async function cutListeners() {
    const lotId = await trading.startLot();
    const everyPhone = (isSo) =>
      expect
        .poll(() => trading.phones.every((phone) => isSo(phone.lots.get(lotId))), patiently)
        .toBe(true);
    await everyPhone((lot) => lot.seq > 0);
    await query(
      `select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'fruit-auction-listener'`,
    );
    await trading.control(lotId, 'close');
    await everyPhone((lot) => lot.status !== 'live');
  }

  const killOne = (server) => () => server.kill().then(server.start);
  return {
    'kill the first server': killOne(servers[0]),
    'kill the second server': killOne(servers[1]),
    'cut the listeners': cutListeners,
    'crash the database': () => postgres.restart({ crash: true }),
    'lose both servers': () =>
      outage(
        () => Promise.all(servers.map((server) => server.kill())),
        () => sleep(OUTAGE_MS).then(() => Promise.all(servers.map((server) => server.start()))),
      ),
    'lose the database': () =>
      outage(
        () => postgres.restart({ crash: true, downMs: OUTAGE_MS }),
        () => undefined,
      ),
  };
}

/** An ack means stored and a refusal means not. For the rest, the look-up must tell the truth. */
async function checkBids({ query }, trading) {
  const stored = new Map(
    (await query('select request_id, id from bids')).map((row) => [row.request_id, row.id]),
  );
  const counts = { acknowledged: 0, refused: 0, unanswered: 0 };
  for (const { person, sent } of trading.phones) {
    for (const { lotId, requestId, validUntil, answer } of sent.values()) {
      const unanswered = !answer || answer.code === 'unconfirmed';
      const { bid } = unanswered
        ? await trading
            .through(person)
            .get(`/lots/${lotId}/bid-requests/${requestId}?validUntil=${validUntil}`)
        : answer;
      expect(stored.get(requestId), `bid ${requestId}`).toBe(bid?.id);
      counts[unanswered ? 'unanswered' : bid ? 'acknowledged' : 'refused'] += 1;
    }
  }
  return counts;
}

test(
  `${faultCount} faults lose nothing, SEED=${seed}`,
  { timeout: 180_000 + faultCount * 60_000 },
  async () => {
    const cluster = await startCluster();
    const { query } = cluster;
    const trading = await startTrading(cluster, createRandom(seed + 1));
    onTestFinished(() => trading.phones.forEach((phone) => phone.switchOff()));
    await expect.poll(() => trading.paymentIds.length, patiently).toBeGreaterThan(0);

    const random = createRandom(seed);
    const kinds = Object.values(faults(cluster, trading));
    let [upcoming, lotsSpared] = [[], 0];
    for (let count = 0; count < faultCount; count++) {
      await expect.poll(() => trading.phones.every((phone) => phone.ready), patiently).toBe(true);
      await sleep(random.int(500, 2_500));
      if (upcoming.length === 0) upcoming = random.shuffle(kinds);
      lotsSpared += (await upcoming.pop()()) ?? 0;
    }
    await trading.stop();
    await expect
      .poll(() => query(`select id from lots where status = 'live'`), patiently)
      .toEqual([]);

    const lots = await query(
      'select id, seq, status, price_per_crate_paise from lots where started_at is not null',
    );
    const truth = new Map(
      lots.map((lot) => [lot.id, [lot.seq, lot.status, lot.price_per_crate_paise]]),
    );
    for (const phone of trading.phones) {
      const view = () =>
        new Map(
          [...phone.lots].map(([id, lot]) => [id, [lot.seq, lot.status, lot.pricePerCratePaise]]),
        );
      await expect.poll(view, patiently).toEqual(truth);
    }
    const credits = await query(
      `select ref_id, credit_paise from ledger_entries where kind = 'payment'`,
    );
    expect(credits.map((row) => [row.ref_id, row.credit_paise]).sort()).toEqual(
      trading.paymentIds.map((id) => [id, PAYMENT_PAISE]).sort(),
    );
    const bids = await checkBids(cluster, trading);
    expect(await audit(cluster.ctx)).toEqual([]);
    expect(cluster.crashes).toEqual([]);
    expect(Math.min(bids.acknowledged, lotsSpared)).toBeGreaterThan(0);
    console.log({
      faults: faultCount,
      lots: lots.length,
      lotsSpared,
      payments: credits.length,
      ...bids,
    });
  },
);
