import type es from '../es/report';
import type { Translation } from '../types';

export default {
  title: 'Parcel report',
  collectionTitle: 'Saved parcels',
  collectionFileName: 'saved-parcels',
  tareas: '{{tareas}} tareas',
  registryData: 'Registry data',
  continued: '{{title}} (continued)',
  continuesOnNextPage: 'Continues on the next page.',
  sources: 'Sources: Real Estate Registry · Ministry of the Environment (SINAP).',
  queriedAt: 'Queried: {{date}} AST.',
  surroundings: {
    title: 'Surroundings and environmental zones',
    parcel: 'Parcel',
    neighbors: 'Neighboring parcels',
    noData: 'No data',
    missing:
      'The surroundings were not downloaded: neighboring parcels and environmental zones are not shown, even if they exist.',
    incompleteNeighbors: 'Some neighboring parcels are missing.',
    zonesNotDrawn: 'No data to draw: {{zoneTypes}}.',
    coordinateSystem: 'UTM zone 19N, WGS84. Grid north.',
    interiorPoint: 'Interior point: {{coordinates}}',
    coastlineCredit: '© OpenStreetMap',
  },
  dimensions: {
    title: 'Dimension diagram',
    tableTitle: 'UTM 19N coordinates',
    method: 'In meters, WGS84. The diagram shows geodesic lengths; CAD measures grid lengths.',
    vertex: 'Vertex',
    easting: 'Easting (X)',
    northing: 'Northing (Y)',
    side: 'Side',
    gridBearing: 'Grid bearing',
    geodesicLength: 'Geodesic',
    gridLength: 'Grid',
    part: 'Outer boundary of part {{partNumber}}',
    hole: 'Hole in part {{partNumber}} (not part of the parcel)',
  },
  kml: {
    vertices: 'Vertices',
    zones: 'Environmental zones',
    clippedZone: 'Clipped to the surroundings of the parcel: the zone may extend further.',
  },
  dxf: { units: 'UTM zone 19N, WGS84 (EPSG:32619), in meters. Grid lengths.' },
  csvHeader:
    'point,easting,northing,to_point,grid_azimuth_deg,geodesic_length_m,grid_length_m,status',
} satisfies Translation<typeof es>;
