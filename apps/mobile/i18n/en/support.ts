import type es from '../es/support';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
