const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s'’-]+/g;
const HANGUL_FINAL_CONSONANT = /[\u11a8-\u11c2]/g;

// The same 16 consonants as conjoining jamo, at the end and at the start of a syllable.
const FINAL_CONSONANTS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const INITIAL_CONSONANTS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';

/**
 * A Korean keyboard attaches a consonant to the previous syllable until a vowel follows, so
 * typing 대한 passes through 댛 and 대하. With one form per consonant, each step is a prefix.
 */
function convertToInitialConsonant(finalConsonant: string): string {
  return INITIAL_CONSONANTS[FINAL_CONSONANTS.indexOf(finalConsonant)] ?? finalConsonant;
}

/** Removes differences of case, accents, width and spacing. Apply it to the query and the text. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(HANGUL_FINAL_CONSONANT, convertToInitialConsonant)
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}
