import type { GeoBounds, LatLon } from '@/types/api';

/** Dominican spellings of the GeoNames division names that differ from them. */
export const DIVISION_NAMES: Record<string, string> = {
  Baoruco: 'Bahoruco',
  'El Seíbo': 'El Seibo',
  Nacional: 'Distrito Nacional',
};

/** Names in common use that GeoNames does not list, by municipality. */
export const MUNICIPALITY_ALIASES: Record<string, string[]> = {
  Bisonó: ['Navarrete'],
  'Monte Cristi': ['Montecristi'],
  Neiba: ['Neyba'],
  'Pepillo Salcedo': ['Manzanillo'],
  'San Juan de la Maguana': ['San Juan'],
  'Santiago de los Caballeros': ['Santiago'],
  'Santo Domingo Norte': ['Villa Mella'],
};

/**
 * Municipal seats that cities500.txt omits, used only when the dump has no settlement of that name.
 * The positions are model-estimated and unverified, so they are rounded to 0.01°.
 */
export const ESTIMATED_SEATS: Record<string, LatLon> = {
  Consuelo: { lat: 18.55, lon: -69.3 },
  'El Cercado': { lat: 18.73, lon: -71.52 },
  Guayacanes: { lat: 18.42, lon: -69.46 },
  Guayubín: { lat: 19.66, lon: -71.39 },
  Jánico: { lat: 19.32, lon: -70.81 },
  'Los Alcarrizos': { lat: 18.52, lon: -70.02 },
  Maimón: { lat: 18.89, lon: -70.29 },
  'Pedro Brand': { lat: 18.57, lon: -70.09 },
  Puñal: { lat: 19.39, lon: -70.63 },
  'Rancho Arriba': { lat: 18.71, lon: -70.46 },
  'Sabana Larga': { lat: 18.59, lon: -70.5 },
  'Sabana Yegua': { lat: 18.45, lon: -70.85 },
  'Santo Domingo Norte': { lat: 18.55, lon: -69.9 },
  'Villa Hermosa': { lat: 18.44, lon: -69.01 },
  'Villa Los Almácigos': { lat: 19.41, lon: -71.44 },
};

/**
 * Inhabited islets that the coastline data omits for their size. The bounds are model-estimated and
 * unverified; they only decide that a point there is sent to the Registry.
 */
export const ESTIMATED_ISLETS: Record<string, GeoBounds> = {
  'Cayo Levantado': { west: -69.279, south: 19.165, east: -69.271, north: 19.168 },
};
