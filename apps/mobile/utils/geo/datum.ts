const LEGACY_DATUM_PATTERN =
  /\b(?:nad[ _-]?(?:19)?27|north american (?:datum )?(?:of )?1927|clarke[ _-]?1866|psad[ _-]?56|sad[ _-]?69|ed[ _-]?50)(?!\d)/i;
const EPSG_PATTERN = /\b(?:epsg|srid)[ :=]{0,3}(\d{4,5})/gi;
const WGS84_EPSG_CODES = ['4326', '32619'];

/**
 * True when `text` names a reference system other than WGS84. Older Dominican plans use NAD27,
 * whose UTM coordinates land about 200 m away when read as WGS84.
 */
export function namesOtherDatum(text: string): boolean {
  const epsgCodes = Array.from(text.matchAll(EPSG_PATTERN), ([, code = '']) => code);
  return (
    LEGACY_DATUM_PATTERN.test(text) || epsgCodes.some((code) => !WGS84_EPSG_CODES.includes(code))
  );
}
