/** Accents, the nukta and zero-width characters, which publishers use inconsistently. */
const IGNORED_MARKS = /[\u0300-\u036f]|\u093c|[\u200b-\u200d]/g;
/** The chandrabindu, and a half nasal before a stop: both are also written as the anusvara. */
const NASAL_SPELLINGS = /\u0901|[ङञणनम]\u094d(?=[क-घच-झट-ढत-धप-भस])/g;
const ANUSVARA = '\u0902';
const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const SEPARATORS = /[^a-z0-9\u0900-\u0963]+/g;
/** English and Hindi plural endings, in normalized spelling. */
const PLURAL_ENDING = '(?:s|es|ों|ें|ओं|एं)?';
/** The final letters that inflection replaces, each with a pattern of its forms. */
const INFLECTED_ENDINGS: Partial<Record<string, string>> = {
  y: '(?:y|ies)',
  'ा': '(?:ा|े|ों)',
  'ी': '(?:ी|ियां|ियों)',
};
/** In a shorter phrase, another ending usually makes another word: "दा", "दे". */
const MIN_INFLECTED_LENGTH = 4;

/** Reduces English or Hindi text to lower-case words separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(NASAL_SPELLINGS, ANUSVARA)
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Matches the normalized `phrase` at the start of a word, however it is spaced or inflected. */
function buildPhrasePattern(phrase: string): string {
  const letters = [...phrase.replaceAll(' ', '')];
  const ending = letters.pop() ?? '';
  const isInflected = letters.length + 1 >= MIN_INFLECTED_LENGTH;
  const endingPattern = (isInflected && INFLECTED_ENDINGS[ending]) || ending;
  return `(?:^| )${[...letters, endingPattern].join(' ?')}`;
}

export type TextMatcher = (text: string) => boolean;

/** Matches text in which `query`, or each of its words, starts a word. */
export function createSearchMatcher(query: string): TextMatcher {
  const phrase = normalizeText(query);
  if (phrase === '') return () => false;
  const phrasePattern = new RegExp(buildPhrasePattern(phrase));
  const wordPatterns = phrase.split(' ').map((word) => new RegExp(buildPhrasePattern(word)));
  return (text) => {
    const normalized = normalizeText(text);
    return phrasePattern.test(normalized) || wordPatterns.every((word) => word.test(normalized));
  };
}

/** Matches text that contains one of `phrases` as whole words, or its plural. */
export function createWordMatcher(phrases: readonly string[]): TextMatcher {
  const patterns = phrases.map(normalizeText).filter(Boolean).map(buildPhrasePattern);
  if (patterns.length === 0) return () => false;
  const pattern = new RegExp(`(?:${patterns.join('|')})${PLURAL_ENDING}(?: |$)`);
  return (text) => pattern.test(normalizeText(text));
}
