import type es from '../es/common';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
