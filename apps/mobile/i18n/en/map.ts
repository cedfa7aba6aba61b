import type es from '../es/map';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
