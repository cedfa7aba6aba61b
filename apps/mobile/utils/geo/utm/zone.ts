const HEMISPHERE = 'norte|north|sur|south';
// A spaced "N" before a seven-digit number labels the northing; it is not the zone's hemisphere.
const BAND = String.raw`[NPQRST](?![a-z])(?!(?<= N)[ :=]{0,3}[12][ ,.']?\d{3}[ ,.']?\d{3})`;
const NAMED_ZONE = String.raw`\b(?:zon[ae]|huso|utm|z)[ :=_-]{0,3}(\d{2})(?!\d|[.,]\d)(?:[ -]?(${HEMISPHERE}|${BAND})(?![:=]))?`;
const BARE_ZONE = String.raw`(?<![\w.,'-])(\d{2})[ -]?(${BAND}|(?:${HEMISPHERE})(?![:=]| [12]\d{6}))`;
const ZONE_PATTERN = new RegExp(`${NAMED_ZONE}|${BARE_ZONE}`, 'gi');

const COUNTRY_ZONE = '19';
const COUNTRY_BANDS = ['n', 'q', 'norte', 'north'];

/** True when `text` names a UTM zone other than 19 north, whose latitude band here is Q. */
export function namesOtherZone(text: string): boolean {
  return Array.from(text.matchAll(ZONE_PATTERN)).some(
    ([, namedZone, namedBand, bareZone, bareBand]) =>
      (namedZone ?? bareZone) !== COUNTRY_ZONE ||
      !COUNTRY_BANDS.includes((namedBand ?? bareBand ?? 'n').toLowerCase()),
  );
}

/** Removes zone and datum names, whose digits are not coordinates. */
export function removeZone(text: string): string {
  return text.replace(ZONE_PATTERN, ' ').replace(/\bwgs[ _-]?(?:19)?84|\bepsg[ :]{0,2}\d+/gi, ' ');
}
