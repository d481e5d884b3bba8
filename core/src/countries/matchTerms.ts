import { isWithinOneTypo } from '../text/isWithinOneTypo';
import type { SearchTerm } from './searchIndex';

/** Best first. `inner` matches from a later word; the `typo` types allow one typo. */
const MATCH_TYPES = ['exact', 'prefix', 'typo', 'inner', 'typoPrefix'] as const;
export type MatchType = (typeof MATCH_TYPES)[number];

export type TermMatch = { term: SearchTerm; matchType: MatchType };

// Below these lengths, one edit turns a key into too many unrelated ones.
const MIN_TYPO_TERM_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;

/** Scripts from Hebrew onwards attach articles to a word, or put no spaces between words. */
const UNSPACED_SCRIPT = /^[\u0590-\uffff]/;

function getLiteralMatchType(term: SearchTerm, key: string, isUnspaced: boolean): MatchType | null {
  if (term.key === key) return 'exact';
  if (term.kind === 'code' || term.key.length < key.length) return null;
  if (term.key.startsWith(key)) return 'prefix';
  const isInnerMatch = isUnspaced
    ? term.key.includes(key)
    : term.wordKeys.some((wordKey) => wordKey.startsWith(key));
  return isInnerMatch ? 'inner' : null;
}

function findLiteralMatches(terms: SearchTerm[], key: string): TermMatch[] {
  const isUnspaced = UNSPACED_SCRIPT.test(key);
  const matches: TermMatch[] = [];
  for (const term of terms) {
    const matchType = getLiteralMatchType(term, key, isUnspaced);
    if (matchType) matches.push({ term, matchType });
  }
  return matches;
}

export function findTypoMatches(terms: SearchTerm[], key: string): TermMatch[] {
  return terms
    .filter((term) => term.key.length >= MIN_TYPO_TERM_LENGTH && isWithinOneTypo(term.key, key))
    .map((term) => ({ term, matchType: 'typo' }));
}

function findTypoPrefixMatches(terms: SearchTerm[], key: string): TermMatch[] {
  if (key.length < MIN_TYPO_PREFIX_LENGTH) return [];
  const prefixLengths = [key.length - 1, key.length, key.length + 1];
  const hasSimilarPrefix = (termKey: string): boolean =>
    termKey.length > key.length &&
    termKey[0] === key[0] &&
    prefixLengths.some((length) => isWithinOneTypo(termKey.slice(0, length), key));
  return terms
    .filter((term) => hasSimilarPrefix(term.key))
    .map((term) => ({ term, matchType: 'typoPrefix' }));
}

/** A correctly spelled name is never treated as a typo: "Iran" must not find Iraq. */
function findMatches(terms: SearchTerm[], key: string): TermMatch[] {
  const literalMatches = findLiteralMatches(terms, key);
  if (literalMatches.some(({ matchType, term }) => matchType === 'exact' && term.kind !== 'code')) {
    // "Mexico" does not mean New Mexico.
    return literalMatches.filter(
      ({ matchType, term }) => matchType !== 'inner' || term.kind !== 'place',
    );
  }
  if (literalMatches.some(({ term }) => term.kind !== 'place')) return literalMatches;

  const matches = [...literalMatches, ...findTypoMatches(terms, key)];
  return matches.length > 0 ? matches : findTypoPrefixMatches(terms, key);
}

/** Returns the best match first. Matches of one type keep the order of `terms`. */
export function matchTerms(terms: SearchTerm[], key: string): TermMatch[] {
  const matches = findMatches(terms, key);
  return MATCH_TYPES.flatMap((type) => matches.filter(({ matchType }) => matchType === type));
}
