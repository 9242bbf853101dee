const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\ufe0f/g;
const APOSTROPHES = /[‘’‚‛′´`ʻʼ]/g;
const DOUBLE_QUOTES = /[“”„‟″]|''/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const SLASHES = /[\u2044\u2215]/g;
const FRACTION_STARTS = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** No date or number needs more characters. Parsers refuse longer input. */
export const MAX_INPUT_LENGTH = 60;

/** Lower case, with ASCII digits, quotes and dashes, and single spaces. */
export const normalizeInput = (text: string): string =>
  text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(APOSTROPHES, "'")
    .replace(DOUBLE_QUOTES, '"')
    // Without the space, NFKC turns 1½ into 11/2.
    .replace(FRACTION_STARTS, ' $&')
    .normalize('NFKC')
    .replace(DASHES, '-')
    .replace(SLASHES, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

export const isBlank = (text: string): boolean => normalizeInput(text) === '';

/** Apply to both the query and the searched text. */
export const normalizeSearchText = (text: string): string =>
  normalizeInput(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[æđıłøœß]/g, letter => BASE_LETTERS[letter] ?? letter);

/** Equal for names that differ only in case, accents, spacing or quote style. */
export const getNameKey = (name: string): string =>
  normalizeSearchText(name).replace(/ /g, '');

export const isMatchingName = (typedName: string, name: string): boolean =>
  !isBlank(typedName) && getNameKey(typedName) === getNameKey(name);
