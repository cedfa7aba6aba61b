import type es from '../es/auth';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
