// Control characters, line separators, unpaired surrogates, noncharacters and direction overrides.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\uFFFE\uFFFF\u202A-\u202E\u2066-\u2069]+/gu;
const MARKUP_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** Makes source text one printable line, which every export format can hold. */
export function toSingleLine(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, ' ').trim();
}

/** Escapes `text` for HTML or XML content and double-quoted attributes. */
export function escapeMarkup(text: string): string {
  return toSingleLine(text).replace(/[&<>"]/g, (character) => MARKUP_ENTITIES[character] ?? '');
}

/** Breaks `text` into lines of at most `maxWidth`, inside a word only when it fills a line. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureText: (text: string) => number,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  const append = (fragment: string, separator: string): void => {
    if (line !== '' && lineWidth + measureText(separator + fragment) > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    const addition = line === '' ? fragment : separator + fragment;
    line += addition;
    lineWidth += measureText(addition);
  };

  for (const word of toSingleLine(text).split(/ +/)) {
    const fragments = measureText(word) > maxWidth ? Array.from(word) : [word];
    fragments.forEach((fragment, index) => append(fragment, index === 0 ? ' ' : ''));
  }
  return [...lines, line];
}
