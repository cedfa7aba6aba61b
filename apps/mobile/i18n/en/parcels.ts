import type es from '../es/parcels';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
