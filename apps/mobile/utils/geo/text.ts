/** Lower-cases `text`, removes its accents and collapses its whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Maps the look-alike characters of keyboards, word processors and chat apps to one form each.
 * The result has no invisible characters, and its only whitespace is single spaces and newlines.
 */
export function normalizeInput(text: string): string {
  return (
    text
      .replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g, '')
      // These precede NFKC, which would turn "º" into "o" and "´" into a combining accent.
      .replace(/[º˚ᵒ⁰∘]/g, '°')
      .replace(/[´`‘’‛′ʹʼ]/g, "'")
      .replace(/[“”„″ʺ¨˝]/g, '"')
      .normalize('NFKC')
      .replace(/''/g, '"')
      // Surveyors write 10".5 for 10.5".
      .replace(/(\d)([°'"])(\.\d+)/g, '$1$3$2')
      .replace(/[\u2010-\u2015\u2212\u2796]/g, '-')
      .replace(/\s+/g, (whitespace) => (/[\n\r]/.test(whitespace) ? '\n' : ' '))
      .trim()
  );
}

/** Returns the runs of letters in `text`, in lower case. */
export function listWords(text: string): string[] {
  return text.toLowerCase().match(/[a-zà-ÿ]+/g) ?? [];
}
