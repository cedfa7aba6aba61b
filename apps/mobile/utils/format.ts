import { UTCDateMini } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import type { Language, LatLon } from '@/types/api';

const SQUARE_METERS_PER_TAREA = 628.86;
// Atlantic Standard Time. The country observes no daylight saving time.
const DOMINICAN_UTC_OFFSET_MS = -4 * 60 * 60 * 1000;
const DATE_ONLY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DATE_LOCALES = { es, en: enUS };
const DATE_PATTERNS = {
  date: { es: 'd MMM yyyy', en: 'MMM d, yyyy' },
  dateTime: { es: 'd MMM yyyy, HH:mm', en: 'MMM d, yyyy, HH:mm' },
  shortDay: { es: 'd MMM', en: 'MMM d' },
  longDay: { es: "d 'de' MMMM", en: 'MMMM d' },
  month: { es: 'MMMM', en: 'MMMM' },
  monthYear: { es: 'MMMM yyyy', en: 'MMMM yyyy' },
  time: { es: 'H:mm', en: 'H:mm' },
};

const numberFormats = new Map<number, Intl.NumberFormat>();

/** Formats as `1,000.00`, the convention of both Dominican Spanish and English. */
export function formatNumber(value: number, fractionDigits: number): string {
  const numberFormat =
    numberFormats.get(fractionDigits) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(fractionDigits, numberFormat);
  return numberFormat.format(value);
}

export function formatArea(areaM2: number): string {
  return `${formatNumber(areaM2, 2)} m²`;
}

/** Formats whole square meters, with one decimal for a fractional area under 10 m². */
export function formatRoundedArea(areaM2: number): string {
  const fractionDigits = areaM2 < 10 && !Number.isInteger(areaM2) ? 1 : 0;
  return `${formatNumber(areaM2, fractionDigits)} m²`;
}

export function formatTareas(areaM2: number): string {
  const tareas = areaM2 / SQUARE_METERS_PER_TAREA;
  return tareas < 0.005 ? '<0.01' : formatNumber(tareas, 2);
}

export function formatLength(lengthM: number): string {
  return `${formatNumber(lengthM, 2)} m`;
}

/** Formats the share of an existing overlap, which must never read as zero. */
export function formatOverlapPercent(affectedPct: number): string {
  return affectedPct < 0.05 ? '<0.1%' : `${formatNumber(affectedPct, 1)}%`;
}

export function formatLatLon({ lat, lon }: LatLon): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

/** Formats an azimuth as a quadrant bearing to the minute, such as `N 45°07' E`. */
export function formatBearing(bearingDeg: number, language: Language): string {
  const azimuthMinutes = Math.round(bearingDeg * 60) % (360 * 60);
  const isEast = azimuthMinutes <= 180 * 60;
  const minutesFromNorth = isEast ? azimuthMinutes : 360 * 60 - azimuthMinutes;
  const isNorth = minutesFromNorth <= 90 * 60;
  const angleMinutes = isNorth ? minutesFromNorth : 180 * 60 - minutesFromNorth;

  const degrees = String(Math.floor(angleMinutes / 60)).padStart(2, '0');
  const minutes = String(angleMinutes % 60).padStart(2, '0');
  const westLetter = language === 'es' ? 'O' : 'W';
  return `${isNorth ? 'N' : 'S'} ${degrees}°${minutes}' ${isEast ? 'E' : westLetter}`;
}

/**
 * Returns a date whose calendar fields are the Dominican ones of an ISO date or timestamp, whatever
 * the device's time zone. It is for formatting and calendar arithmetic, not an instant.
 */
export function toDominicanDate(isoText: string): Date {
  const offsetMs = DATE_ONLY_PATTERN.test(isoText) ? 0 : DOMINICAN_UTC_OFFSET_MS;
  return new UTCDateMini(Date.parse(isoText) + offsetMs);
}

export function formatDate(
  isoText: string,
  language: Language,
  style: keyof typeof DATE_PATTERNS = 'date',
): string {
  return format(toDominicanDate(isoText), DATE_PATTERNS[style][language], {
    locale: DATE_LOCALES[language],
  });
}
