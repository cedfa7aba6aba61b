import type es from '../es/export';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
