// A zone is written as "zona 19 norte", as "19Q" before the coordinates, or as "19Q" after them.
// Each of the three patterns captures the zone number and its band or hemisphere.
const HEMISPHERE = '(?:norte|north|sur|south)(?![a-z:=])';
// E, M and X are bands too, but here they mean easting and meters. A spaced "N" before a
// seven-digit number labels the northing.
const BAND = String.raw`[CDF-HJKNP-W](?![a-z:=])(?!(?<= N) ?[12][ ,.']?\d{3}[ ,.']?\d{3})`;
const SUFFIX = `[ -]?(${HEMISPHERE}|${BAND})`;
const NAMED_ZONE = String.raw`\b(?:zon[ae]|huso|utm|z(?=\d{2}[NQ]))[ :=_-]{0,3}(\d{2})(?!\d|[.,]\d)(?:${SUFFIX})?`;
// Without the word "zone", only a zone next to the coordinates counts: "9:41 p. m." is not 41P.
const BEFORE_VALUE = String.raw`(?=[\s,;:/-]{0,3}(?:(?:[xyen]|este|norte|easting|northing)[ :=]{0,3})?\d{1,3}[ ,.']?\d{3})`;
const AFTER_VALUE = String.raw`(?<=\d{3}(?:[.,]\d{1,9})?(?: ?m)?(?: ?[EN])?[\s,;(]{1,3})`;
const LEADING_ZONE = String.raw`(?<![\w.:'-])(\d{2})${SUFFIX}${BEFORE_VALUE}`;
const TRAILING_ZONE = String.raw`(?=\d{2})${AFTER_VALUE}(\d{2})${SUFFIX}`;
const ZONE_PATTERN = new RegExp(`${NAMED_ZONE}|${LEADING_ZONE}|${TRAILING_ZONE}`, 'gi');

const COUNTRY_ZONE = '19';
const COUNTRY_BANDS = ['n', 'q', 'norte', 'north'];

/** True when `text` names a UTM zone other than 19 north, whose latitude band here is Q. */
export function namesOtherZone(text: string): boolean {
  return Array.from(text.matchAll(ZONE_PATTERN)).some(([, ...groups]) => {
    const [zone, band = 'n'] = groups.filter((group) => group !== undefined);
    return zone !== COUNTRY_ZONE || !COUNTRY_BANDS.includes(band.toLowerCase());
  });
}

/** Removes zone and datum names, whose digits are not coordinates. */
export function removeZone(text: string): string {
  return text.replace(ZONE_PATTERN, ' ').replace(/\bwgs[ _-]?(?:19)?84|\bepsg[ :]{0,2}\d+/gi, ' ');
}
