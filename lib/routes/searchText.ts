/** Letters whose stroke or ligature Unicode does not decompose. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Removes case and accents. Applied to stored text and to a query alike. */
export function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς’]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}
