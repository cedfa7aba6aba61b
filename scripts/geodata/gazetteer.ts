import type { LatLon } from '@/types/api';
import type { Place } from '@/utils/geo/places';
import { normalizeSearchText } from '@/utils/geo/text';

import { DIVISION_NAMES, ESTIMATED_SEATS, MUNICIPALITY_ALIASES } from './corrections';

/** A GeoNames administrative division. `code` is `DO.<province>` or `DO.<province>.<municipality>`. */
export interface Division {
  code: string;
  name: string;
}

interface Settlement extends LatLon {
  name: string;
  featureCode: string;
  /** Code of the municipality, in the format of `Division.code`. */
  divisionCode: string;
  population: number;
}

/** Column indexes of a GeoNames dump. */
const COLUMN = {
  name: 1,
  lat: 4,
  lon: 5,
  featureClass: 6,
  featureCode: 7,
  country: 8,
  province: 10,
  municipality: 11,
  population: 14,
};
const NATIONAL_DISTRICT = 'Distrito Nacional';

/** Returns the Dominican populated places of `dump`, most populous first. */
function parseSettlements(dump: string): Settlement[] {
  return dump
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((row) => row[COLUMN.country] === 'DO' && row[COLUMN.featureClass] === 'P')
    .map((row) => ({
      name: row[COLUMN.name] ?? '',
      lat: Number(row[COLUMN.lat]),
      lon: Number(row[COLUMN.lon]),
      featureCode: row[COLUMN.featureCode] ?? '',
      divisionCode: `DO.${row[COLUMN.province]}.${row[COLUMN.municipality]}`,
      population: Number(row[COLUMN.population]),
    }))
    .sort((first, second) => second.population - first.population);
}

function formatDivisionName({ name }: Division): string {
  const spanishName = name
    .replace(/ (Province|Municipality)$/, '')
    .replace(/ (De|Al)( Las?)? /i, (particle) => particle.toLowerCase());
  return DIVISION_NAMES[spanishName] ?? spanishName;
}

/** True for `Higüey` and `Salvaleón de Higüey`: one name contains the other. */
function isNameVariant(first: string, second: string): boolean {
  const firstKey = normalizeSearchText(first);
  const secondKey = normalizeSearchText(second);
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

/** Returns the municipality at its seat, and the seat's settlement when the dump has it. */
function buildMunicipality(
  name: string,
  province: string,
  settlements: Settlement[],
): { place: Place; seat: Settlement | undefined } {
  const namesake = settlements.find((settlement) => isNameVariant(settlement.name, name));
  const seat = namesake ?? (name in ESTIMATED_SEATS ? undefined : settlements[0]);
  const point = seat ?? ESTIMATED_SEATS[name];
  if (!point) {
    throw new Error(`Municipality name=${name} has no settlement and no entry in ESTIMATED_SEATS`);
  }
  const seatNames =
    seat && normalizeSearchText(seat.name) !== normalizeSearchText(name) ? [seat.name] : [];
  const isCapital = seat?.featureCode === 'PPLC';
  const place: Place = {
    name: isCapital ? seat.name : name,
    aliases: isCapital ? [name] : [...seatNames, ...(MUNICIPALITY_ALIASES[name] ?? [])],
    province,
    kind: 'municipality',
    lat: point.lat,
    lon: point.lon,
  };
  return { place, seat };
}

function getMidrange(values: number[]): number {
  return Number(((Math.min(...values) + Math.max(...values)) / 2).toFixed(5));
}

function buildProvincePlaces(
  division: Division,
  municipalityDivisions: Division[],
  allSettlements: Settlement[],
): Place[] {
  const province = formatDivisionName(division);
  const isInProvince = (code: string): boolean => code.startsWith(`${division.code}.`);
  const settlements = allSettlements.filter(({ divisionCode }) => isInProvince(divisionCode));

  const municipalities = municipalityDivisions
    .filter(({ code }) => isInProvince(code))
    .map((municipality) =>
      buildMunicipality(
        formatDivisionName(municipality),
        province,
        settlements.filter(({ divisionCode }) => divisionCode === municipality.code),
      ),
    );
  const towns = settlements
    .filter((settlement) => !municipalities.some(({ seat }) => seat === settlement))
    .map(({ name, featureCode, lat, lon }): Place => {
      const isUrbanSector = featureCode === 'PPLX' || province === NATIONAL_DISTRICT;
      const kind = isUrbanSector ? 'neighborhood' : 'town';
      return { name, aliases: [], province, kind, lat, lon };
    });

  const places = [...municipalities.map(({ place }) => place), ...towns];
  const lat = getMidrange(places.map((place) => place.lat));
  const lon = getMidrange(places.map((place) => place.lon));
  return [{ name: province, aliases: [], province, kind: 'province', lat, lon }, ...places];
}

/** Returns every province, municipality and town, most populous first within each kind. */
export function buildGazetteer(
  dump: string,
  provinceDivisions: Division[],
  municipalityDivisions: Division[],
): Place[] {
  const settlements = parseSettlements(dump);
  const populations = new Map(
    settlements.map((item) => [`${item.lat},${item.lon}`, item.population]),
  );
  const getPopulation = ({ lat, lon }: Place): number => populations.get(`${lat},${lon}`) ?? 0;
  const kindOrder = ['municipality', 'province', 'town', 'neighborhood'];

  return provinceDivisions
    .filter(({ code }) => code.startsWith('DO.'))
    .flatMap((division) => buildProvincePlaces(division, municipalityDivisions, settlements))
    .sort(
      (first, second) =>
        kindOrder.indexOf(first.kind) - kindOrder.indexOf(second.kind) ||
        getPopulation(second) - getPopulation(first) ||
        first.name.localeCompare(second.name, 'es'),
    );
}
