const ARABIC_INDIC_ZERO = 0x0660;

/**
 * Gives the output of `Intl` the digits 0-9, which codes and the translations also use. The
 * `numberingSystem` option cannot, since Hermes on iOS ignores it. The narrow no-break space becomes
 * a regular one, because most of the bundled fonts lack it.
 */
export function normalizeIntlText(text: string): string {
  return text
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ',')
    .replaceAll('\u202f', '\u00a0');
}
