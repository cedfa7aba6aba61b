import type es from '../es/report';
import type { Translation } from '../types';

export default {} satisfies Translation<typeof es>;
