import type es from '../es/export';
import type { Translation } from '../types';

export default {
  diagramLabel: 'Diagram of the parcel, with {{sideCount}} sides',
} satisfies Translation<typeof es>;
