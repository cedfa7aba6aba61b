export * from './identity';
export * from './measurements';
export * from './registry-fields';
export * from './risk';
export * from './warnings';
