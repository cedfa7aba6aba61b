export { buildFileContent } from './build-file';
export { createExportSubject, type ExportSubject, listExportWarnings } from './content';
export { buildCollectionDxf } from './dxf';
export { FILE_TYPES, type FileFormat, getFileName, getFileStem } from './formats';
export { buildCollectionKml } from './kml';
export { buildCloseUpSvg } from './maps';
export { buildSummary } from './summary';
