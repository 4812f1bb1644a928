export * from './colors';
export * from './metrics';
export * from './theme';
export * from './typography';
