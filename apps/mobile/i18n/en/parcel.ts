import type es from '../es/parcel';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
