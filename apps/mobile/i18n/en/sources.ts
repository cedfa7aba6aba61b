import type es from '../es/sources';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
