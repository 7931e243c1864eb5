export * from './colors';
export * from './commonStyles';
export * from './metrics';
export * from './typography';
export * from './useLayout';
export * from './useReducedMotion';
