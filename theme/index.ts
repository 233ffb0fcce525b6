export * from './metrics';
export * from './palettes';
export * from './primitives';
export * from './typography';
