import { afterAll, describe, expect, test } from 'vitest';
import { canReadPdf, pdfText, pdfWords } from '../../../test/documents';
import { openMarket } from '../../../test/market';
import { inTransaction } from '../../context';
import { lots } from '../../db/schema/catalogue';
import { billNumber, recordSales } from '../record-sales';
import { fontRuns } from './fonts';
import { rupeesInWords } from './rupees-in-words';

const market = await openMarket();
afterAll(market.close);
const admin = await market.admin();

const billOf = (buyer, sold) => buyer.send('GET', `/purchases/${sold.purchaseId}/bill.pdf`);

test('numbers run on without a gap through a failed sale and simultaneous ones', async () => {
  const buyers = [await market.buyer(), await market.buyer()];
  const draft: typeof lots.$inferSelect = await market.lot();
  const failing = inTransaction(market.ctx, async (tx) => {
    await recordSales(tx, [{ ...draft, leaderId: buyers[0].id, pricePerCratePaise: 400_00 }]);
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  await Promise.all([...buyers, ...buyers].map((buyer) => market.sell(buyer)));
  const pages = await Promise.all(buyers.map((buyer) => buyer.get('/purchases')));
  expect(pages.flatMap((page) => page.items.map((item) => item.billNo)).sort()).toEqual(
    [1, 2, 3, 4].map((serial) => `26-27/00000${serial}`),
  );
  expect(billNumber(2026, 2 ** 31 - 1)).toHaveLength(16);
});

describe.skipIf(!canReadPdf)('the printed bill', () => {
  test('shows the parties as they were at the sale, the lines, and no tax', async () => {
    const details = { address: 'Shed 4, Delhi', gstNo: '07ZZZFZ1234A1ZY', phone: '9876543210' };
    await admin.put('/market', { name: 'Old Market', ...details });
    const buyer = await market.buyer({ businessName: 'Old Traders', gstNo: '27ZZZCZ9999Z1ZJ' });
    const sold = await market.sell(buyer);
    await admin.put('/market', { ...details, name: 'New Market', gstNo: null });
    await buyer.put('/me/profile', {
      businessName: 'New Traders',
      contactName: 'New Name',
      homeMandiIds: [sold.mandi.id],
    });

    const { headers, bytes } = await billOf(buyer, sold);
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-disposition')).toMatch(/filename="bill-26-27-\d{6}\.pdf"/);
    const text = pdfText(bytes);
    for (const printed of [
      'Old Market',
      'Shed 4, Delhi',
      'GSTIN 07ZZZFZ1234A1ZY',
      'Old Traders',
      'GSTIN 27ZZZCZ9999Z1ZJ',
      '06-01-2027, 10:00 IST',
      'Royal Delicious Apple 50 1,000 kg ₹410.00 ₹20,500.00',
      'Fee (1%) ₹205.00',
      'TOTAL ₹20,705.00',
    ]) {
      expect(text).toContain(printed);
    }
    expect(text).not.toMatch(/New |tax|invoice/i);
  });

  test('keeps the longest names whole, in Devanagari too, and inside the margins', async () => {
    const buyer = await market.buyer({
      businessName: 'कमल फल भंडार '.repeat(9).trim(),
      contactName: 'Q'.repeat(120),
      creditLimitPaise: 1000_00_00_000_00,
    });
    const sold = await market.sell(buyer, 10_00_000_00, { variety: 'W'.repeat(120), crates: 9000 });
    const { bytes } = await billOf(buyer, sold);
    const text = pdfText(bytes);
    expect(text.match(/कमल/g)).toHaveLength(9);
    expect(text.match(/Q+/g).join('')).toHaveLength(120);
    expect(text).toContain('₹9,09,00,00,000.00');
    expect(pdfWords(bytes).filter((word) => word.left < 43 || word.right > 553)).toEqual([]);
  });
});

test.each([
  'श्री कृष्णा (Shri) ट्रेडर्स। ₹410 José',
  'শ্রী ફ્રૂટ ਸਿੰਘ ಶ್ರೀ ശ്രീ ଶ୍ରୀ முருகன் శ్రీ',
  'M/s.राम&Sons',
])('every letter of "%s" has a glyph in the font chosen for it', (name) => {
  for (const face of ['body', 'strong', 'heading'] as const) {
    const runs = fontRuns(name, face);
    expect(runs.map((run) => run.text).join('')).toBe(name);
    const glyphs = runs.flatMap(({ font, text }) => font.layout(text).glyphs);
    expect(glyphs.filter((glyph) => glyph.id === 0)).toHaveLength(0);
  }
});

test.each([
  [20_705_00, 'Rupees twenty thousand seven hundred five only'],
  [1, 'Rupees zero and paise one only'],
  [11_23_019_90, 'Rupees eleven lakh twenty-three thousand nineteen and paise ninety only'],
  [101_00_00_000_00, 'Rupees one hundred one crore only'],
])('%i paise in words', (paise, words) => {
  expect(rupeesInWords(paise)).toBe(words);
});
