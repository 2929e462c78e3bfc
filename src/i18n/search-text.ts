/** Modifier letters, Latin accents, and the optional vowel signs of Hebrew and Arabic. */
const ACCENTS = /[\u02b0-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const SPACES_AND_PUNCTUATION = /[^\p{L}\p{M}\p{N}]/gu;
const WORD_SEPARATORS = /[\s,，、・]+/;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;
const HANGUL_FINAL_CONSONANT = /[\u11a8-\u11c2]/g;

/** Unicode does not decompose these letters into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

// The same 16 consonants as conjoining jamo, at the end and at the start of a syllable.
const FINAL_CONSONANTS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const INITIAL_CONSONANTS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';

/** Tests a result of `normalizeSearchText`, which a long list computes once and not per keystroke. */
export type SearchMatcher = (normalizedText: string) => boolean;

/**
 * Matches a text that contains every word of `query`, in any order. A blank `query` matches every
 * text, and one of only punctuation matches none.
 */
export function createSearchMatcher(query: string): SearchMatcher {
  const words = query.split(WORD_SEPARATORS).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) {
    return () => query.trim() === '';
  }
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Removes spaces, punctuation and the differences of case, accents, width and kana type. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPACES_AND_PUNCTUATION, '')
    .replace(SPECIAL_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(KATAKANA, convertToHiragana)
    .replace(HANGUL_FINAL_CONSONANT, convertToInitialConsonant);
}

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

/**
 * A Korean keyboard attaches a consonant to the previous syllable until a vowel follows, so
 * typing 대한 passes through 댛 and 대하. With one form per consonant, each step is a prefix.
 */
function convertToInitialConsonant(finalConsonant: string): string {
  return INITIAL_CONSONANTS[FINAL_CONSONANTS.indexOf(finalConsonant)] ?? finalConsonant;
}
