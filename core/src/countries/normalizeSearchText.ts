// Explicit ranges, because Babel expands Unicode property escapes into large tables for Hermes.
const DIACRITICS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]|\u0640|\u093c/g;
const APOSTROPHES = /['`\u02bb\u02bc\u05f3\u05f4\u2018\u2019]/g;
const PUNCTUATION =
  /[\s!-/:-@[-_{-~\u00a1-\u00bf\u05be\u060c\u2000-\u2bff\u3001-\u3020\u30a0\u30fb\ufeff]+/g;
/** Recomposed, because a voiced kana is a letter of its own: パリ is Paris and バリ is Bali. */
const VOICED_KANA = /.[\u3099\u309a]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Letters that Unicode decomposition leaves unchanged, and what people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  '&': ' and ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(VOICED_KANA, (kana) => kana.normalize('NFC'))
    .replace(HIRAGANA, convertToKatakana)
    .replace(PUNCTUATION, ' ')
    .trim()
    .replace(/^the /, '')
    .replace(/\bst /g, 'saint ')
    .split(' ');
}

/** The form in which names are compared. It has no spaces, so "Hongkong" equals "Hong Kong". */
export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join('');
}
