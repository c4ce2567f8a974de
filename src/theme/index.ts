export * from './colors';
export * from './radius';
export * from './shadows';
export * from './spacing';
export * from './typography';
