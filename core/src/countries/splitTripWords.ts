export type TripWord = {
  text: string;
  startIndex: number;
  endIndex: number;
  /** Whether only spaces separate this word from the previous one. */
  continuesPhrase: boolean;
  /** A conjunction, preposition or itinerary word, such as "and" or "days". */
  isFiller: boolean;
};

// Spaces, digits, punctuation, arrows and emoji. An apostrophe belongs to its word.
const SEPARATOR_CHARACTERS =
  '\\s!-&(-@[-`{-~\\u00a0-\\u00bf\\u060c\\u061b\\u2000-\\u2017\\u201a-\\u2bff\\u3000-\\u3020\\u30fb\\ud800-\\udfff\\ufe00-\\ufe0f\\uff01-\\uff20';
// "And" in Chinese, Japanese and Thai has no spaces around it.
const UNSPACED_CONJUNCTIONS = '和|与|與|及|と|และ';
const WORD_PATTERN = new RegExp(
  `(${UNSPACED_CONJUNCTIONS})|(?:(?!${UNSPACED_CONJUNCTIONS})[^${SEPARATOR_CHARACTERS}])+`,
  'g',
);

const FILLER_WORDS = new Set(
  [
    'and then to from via in at the of for back home plus also finally fly flying trip',
    'day days night nights week weeks',
    'und dann nach et puis y luego e poi depois en og och i a ja és și ve dan và oraz',
    'и і й та και और و 및 그리고',
  ].flatMap((words) => words.split(' ')),
);

export function splitTripWords(text: string): TripWord[] {
  const words: TripWord[] = [];
  for (const match of text.matchAll(WORD_PATTERN)) {
    const [wordText, conjunction] = match;
    if (conjunction) continue;
    const previousWord = words.at(-1);
    words.push({
      text: wordText,
      startIndex: match.index,
      endIndex: match.index + wordText.length,
      continuesPhrase:
        previousWord !== undefined && /^ +$/.test(text.slice(previousWord.endIndex, match.index)),
      isFiller: FILLER_WORDS.has(wordText.toLowerCase()),
    });
  }
  return words;
}
