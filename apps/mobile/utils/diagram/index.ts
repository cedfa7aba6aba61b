export * from './corners';
export * from './geometry';
export * from './labels';
export * from './layout';
export * from './svg';
export * from './symbols';
export * from './vertex-rows';
export * from './viewport';
