const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Control characters, non-characters and unpaired surrogates: XML 1.0 cannot represent them. */
const INVALID_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Markup in which all text is already escaped. */
export interface Html {
  readonly markup: string;
}

/** `false` and `null` insert nothing, as in JSX. */
export type HtmlValue = Html | string | number | false | null | readonly HtmlValue[];

export function replaceInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTERS, ' ');
}

function convertToMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') {
    return replaceInvalidCharacters(value).replace(/[&<>"']/g, (match) => HTML_ENTITIES[match]!);
  }
  return 'markup' in value ? value.markup : value.map(convertToMarkup).join('');
}

/** A template tag that escapes each interpolated string, so that user text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals
      .map((literal, index) => literal + convertToMarkup(values[index] ?? null))
      .join(''),
  };
}
