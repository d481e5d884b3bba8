import { findTypoMatches } from './matchTerms';
import { normalizeSearchText } from './normalizeSearchText';
import type { CountrySearch } from './searchCountries';
import { getSearchIndex, type SearchIndex } from './searchIndex';
import { splitTripWords, type TripWord } from './splitTripWords';

export type TripInput = CountrySearch & {
  /** The countries that are already on the route. */
  routeCountryCodes: string[];
  /** How many more stops the route can take. */
  freeStopCount: number;
};

/** Each list is in the order of the text, without duplicates. */
export type Trip = {
  addableCodes: string[];
  alreadyAddedCodes: string[];
  uncoveredCodes: string[];
  overLimitCodes: string[];
  unrecognizedTexts: string[];
};

type Source = { text: string; words: TripWord[]; index: SearchIndex };
type Span = { countryCode: string; wordCount: number };

/** "United Kingdom of Great Britain and Northern Ireland" */
const MAX_NAME_WORD_COUNT = 8;
/** Shorter words of a sentence are often one typo from a name, as "some" is from Rome. */
const MIN_TYPO_LENGTH = 5;
/** A typo lookup scans every term, so it is limited to the usual length of a name. */
const MAX_TYPO_WORD_COUNT = 3;
/** Arabic and Hebrew prefix "and" to the next word. */
const PREFIXED_CONJUNCTION = /^(\u0648|\u05d5)/;

/** In an itinerary this alias of the United States is usually the continent: "South America". */
const CONTINENT_KEY = /^ameri[ck]a$/;

function findByName({ termsByKey }: SearchIndex, key: string): string | undefined {
  const term = termsByKey.get(key) ?? termsByKey.get(key.replace(PREFIXED_CONJUNCTION, ''));
  return term?.kind === 'code' ? undefined : term?.countryCode;
}

/** A typo counts only if it leaves one possible country. */
function findByTypo({ terms }: SearchIndex, key: string): string | undefined {
  if (key.length < MIN_TYPO_LENGTH) return undefined;
  const codes = new Set(findTypoMatches(terms, key).map(({ term }) => term.countryCode));
  return codes.size === 1 ? [...codes][0] : undefined;
}

/** Many codes are also words, so one counts only in capitals or as a list item of its own. */
function findByCode(index: SearchIndex, word: TripWord, nextWord?: TripWord): string | undefined {
  const isListItem = !word.continuesPhrase && !nextWord?.continuesPhrase;
  const isCapitalized = word.text === word.text.toUpperCase() && !word.isFiller;
  if (!isListItem && !isCapitalized) return undefined;
  return index.termsByKey.get(normalizeSearchText(word.text))?.countryCode;
}

/** Tries the longest span first, which keeps "Trinidad and Tobago" and "Korea, Republic of" whole. */
function findSpan(
  { text, words, index }: Source,
  firstWord: TripWord,
  wordIndex: number,
): Span | null {
  const candidates = words.slice(wordIndex, wordIndex + MAX_NAME_WORD_COUNT);
  for (const [lastIndex, lastWord] of [...candidates.entries()].reverse()) {
    const key = normalizeSearchText(text.slice(firstWord.startIndex, lastWord.endIndex));
    if (CONTINENT_KEY.test(key)) continue;
    const allowsTypo = lastIndex < MAX_TYPO_WORD_COUNT && !firstWord.isFiller && !lastWord.isFiller;
    const countryCode = findByName(index, key) ?? (allowsTypo ? findByTypo(index, key) : undefined);
    if (countryCode) return { countryCode, wordCount: lastIndex + 1 };
  }
  const countryCode = findByCode(index, firstWord, candidates[1]);
  return countryCode ? { countryCode, wordCount: 1 } : null;
}

function scanWords(source: Source): { codes: string[]; unrecognizedTexts: string[] } {
  const codes = new Set<string>();
  const unrecognizedPhrases: TripWord[][] = [];
  let nextWordIndex = 0;

  for (const [wordIndex, word] of source.words.entries()) {
    if (wordIndex < nextWordIndex) continue;
    const span = findSpan(source, word, wordIndex);
    const lastPhrase = unrecognizedPhrases.at(-1);
    if (span) {
      codes.add(span.countryCode);
      nextWordIndex = wordIndex + span.wordCount;
    } else if (word.isFiller) {
      continue;
    } else if (word.continuesPhrase && lastPhrase?.at(-1) === source.words[wordIndex - 1]) {
      lastPhrase?.push(word);
    } else {
      unrecognizedPhrases.push([word]);
    }
  }

  const texts = unrecognizedPhrases.map((phrase) => phrase.map((word) => word.text).join(' '));
  return { codes: [...codes], unrecognizedTexts: [...new Set(texts)] };
}

/** Reads an itinerary such as "Lisbon, Madrid → Paris and Rome". */
export function parseTrip(input: TripInput): Trip {
  const { query, language, countryCodes, routeCountryCodes, freeStopCount } = input;
  const { codes, unrecognizedTexts } = scanWords({
    text: query,
    words: splitTripWords(query),
    index: getSearchIndex(language),
  });
  const newCodes = codes.filter((code) => !routeCountryCodes.includes(code));
  const coveredCodes = newCodes.filter((code) => countryCodes.includes(code));
  return {
    addableCodes: coveredCodes.slice(0, freeStopCount),
    alreadyAddedCodes: codes.filter((code) => routeCountryCodes.includes(code)),
    uncoveredCodes: newCodes.filter((code) => !countryCodes.includes(code)),
    overLimitCodes: coveredCodes.slice(freeStopCount),
    unrecognizedTexts,
  };
}
