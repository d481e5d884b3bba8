/** The code point of zero in the Arabic-Indic, Persian, Devanagari, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x0e50, 0xff10];

/** Right-to-left text wraps a number in these invisible characters, also in an editable field. */
const BIDI_CONTROL_PATTERN = /[\u200e\u200f\u2066-\u2069]/g;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns null unless `text` is a whole number from `min` to `max`. */
export function parseTypedInteger(text: string, min: number, max: number): number | null {
  const asciiText = [...text.replace(BIDI_CONTROL_PATTERN, '').trim()]
    .map(convertToAsciiDigit)
    .join('');
  if (!/^\+?\d+$/.test(asciiText)) return null;
  const value = Number(asciiText);
  return value >= min && value <= max ? value : null;
}
