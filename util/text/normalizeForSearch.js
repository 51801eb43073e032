/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ς: 'σ',
};

const NON_ASCII_PATTERN = /[^\s -~]/;
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns `text` in lower case, without accents and apostrophes. */
export default function normalizeForSearch(text) {
  const lowerCaseText = text.toLowerCase().replaceAll("'", '');
  // Most text is ASCII, and Hermes hands `normalize` to the platform, which is slow.
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f‘’]/g, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}
