import type es from '../es/lookup';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
