const DEVANAGARI_ZERO = 0x0966;

export function toAsciiDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** One line, with single spaces and none of the invisible marks that pasting brings along. */
export function tidyLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for names that differ only in letter case or spacing. */
export function matchKey(name: string): string {
  return tidyLine(name).toLowerCase();
}

/** The one spelling of a fruit: `apple`, `Apple ` and `APPLE` all give `Apple`. */
export function fruitSpelling(name: string): string {
  return matchKey(name).replace(/(^|[ (-])[a-z]/g, (start) => start.toUpperCase());
}

/** Fills `{{name}}` slots, the form that the app's translations also use. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/{{(\w+)}}/g, (_slot, name: string) => values[name] ?? '');
}
