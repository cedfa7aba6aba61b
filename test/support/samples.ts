/** The stand-in's fixed parcels (dev/source_server/samples.py), each with a point inside it. */
export const SAMPLES = {
  protected: { designation: '401234567890', lat: 18.466048, lon: -69.928164 },
  buffer: { designation: '400412915465', lat: 18.467366, lon: -69.928579 },
  flood: { designation: '400421082996', lat: 18.46511, lon: -69.927875 },
  allZones: { designation: '400412919233', lat: 18.46716, lon: -69.928227 },
  noZones: { designation: '400421090689', lat: 18.465769, lon: -69.928087 },
  law1542: { designation: null, lat: 18.466306, lon: -69.927266 },
  annulled: { designation: '400422102325', lat: 18.466379, lon: -69.927011 },
  overlapping: { designation: '400422105403', lat: 18.466462, lon: -69.926689 },
  areaMismatch: { designation: '400421190936', lat: 18.466026, lon: -69.927179 },
  zeroArea: { designation: '400422103014', lat: 18.4661, lon: -69.926924 },
  realAttributes: { designation: '400422105193', lat: 18.466173, lon: -69.926659 },
  markup: { designation: '400422108271', lat: 18.466247, lon: -69.926394 },
  hole: { designation: '400411894496', lat: 18.465553, lon: -69.929592 },
  multipolygon: { designation: '400411887802', lat: 18.464985, lon: -69.92939 },
  manyVertices: { designation: '400412805109', lat: 18.466222, lon: -69.929586 },
} as const;

/** Points with no parcel. */
export const EMPTY_POINTS = {
  street: { lat: 18.465579, lon: -69.92802 },
  insideHole: { lat: 18.465554, lon: -69.929374 },
  sea: { lat: 18.2, lon: -69.9 },
} as const;
