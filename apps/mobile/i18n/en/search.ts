import type es from '../es/search';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
