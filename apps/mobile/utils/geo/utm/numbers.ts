// Thousands are grouped by commas, points or spaces, and the millions also by an apostrophe. The
// decimal separator is a mark that the number does not use for grouping. "328,678" is therefore a
// grouped integer, its only reading inside the country.
const COMMA_GROUPED = String.raw`\d{1,3}(?:[,']\d{3})?,\d{3}(?:\.\d+)?`;
const POINT_GROUPED = String.raw`\d{1,3}(?:[.']\d{3})?\.\d{3}(?:,\d+)?`;
const SPACE_GROUPED = String.raw`\d{1,3}(?:[ ']\d{3}){1,2}(?:[.,]\d+)?`;

export const GROUPED_NUMBER = `${COMMA_GROUPED}|${POINT_GROUPED}|${SPACE_GROUPED}`;
export const FRACTION = String.raw`(?:[.,]\d+)`;

const NUMBER_FORMATS = [
  { pattern: new RegExp(`^${COMMA_GROUPED}$`), groupSeparators: /[,']/g },
  { pattern: new RegExp(`^${POINT_GROUPED}$`), groupSeparators: /[.']/g },
  {
    pattern: new RegExp(String.raw`^(?:${SPACE_GROUPED}|\d+${FRACTION}?)$`),
    groupSeparators: /[ ']/g,
  },
];

/** Reads an unsigned number in any grouping convention, or returns undefined. */
export function parseMeters(text: string): number | undefined {
  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(text));
  return format && Number(text.replace(format.groupSeparators, '').replace(',', '.'));
}
