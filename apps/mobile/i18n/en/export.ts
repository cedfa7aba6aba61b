import type es from '../es/export';
import type { Translation } from '../types';

export default {
  title: 'Export',
  diagramLabel: 'Diagram of the parcel, with {{sideCount}} sides',
  formatsLabel: 'Format',
  formats: { pdf: 'Report', dxf: 'CAD · UTM 19N', kml: 'Google Earth', kmz: 'Compressed' },
  contents: {
    dxf: 'In meters, with boundary, vertices, lengths and surroundings on separate layers.',
    kml: 'In WGS84, with the data of the parcel, its vertices and the zones.',
    kmz: 'The same KML, lighter to send in a chat.',
  },
  preview: 'Preview',
  drawingLabel: 'Drawing of what the file contains',
  pageLabel: 'Page {{pageNumber}} of {{pageCount}}',
  building: 'Building the file…',
  buildFailed: 'Could not build file',
  buildFailedHelp: 'Check that the phone has free space and try again.',
  previewFailed: 'Preview unavailable',
  previewFailedHelp: 'You can still share or print the report.',
  missingSurroundings: 'No surroundings yet: the file draws no neighboring parcels or zones.',
  print: 'Print',
  share: 'Share',
  printFailed: 'We could not print. Try again.',
  shareFailed: 'We could not share. Try again.',
  more: {
    title: 'More ways to share',
    summary: 'Summary for chat',
    summaryHint: 'Area, risk and a map link',
    csv: 'Vertex table (CSV)',
    csvHint: 'For GPS, total station or Excel',
  },
} satisfies Translation<typeof es>;
