import type es from '../es/plans';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
