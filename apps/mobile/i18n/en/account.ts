import type es from '../es/account';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
