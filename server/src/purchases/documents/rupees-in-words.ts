const BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  [1_00_00_000, 'crore'],
  [1_00_000, 'lakh'],
  [1_000, 'thousand'],
  [100, 'hundred'],
] as const;

function inWords(count: number): string {
  const rest = (unit: number, gap: string) => (count % unit ? gap + inWords(count % unit) : '');
  for (const [unit, name] of SCALES) {
    if (count >= unit) return `${inWords(Math.floor(count / unit))} ${name}${rest(unit, ' ')}`;
  }
  return BELOW_TWENTY[count] ?? `${TENS[Math.floor(count / 10) - 2]}${rest(10, '-')}`;
}

/** The line under the total of an Indian bill. */
export function rupeesInWords(paise: number): string {
  const fraction = paise % 100 ? ` and paise ${inWords(paise % 100)}` : '';
  return `Rupees ${inWords(Math.floor(paise / 100))}${fraction} only`;
}
