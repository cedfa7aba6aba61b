import type es from '../es/jurisdiction';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
