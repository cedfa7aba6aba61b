import type es from '../es/errors';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
