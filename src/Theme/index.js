export * from './metrics';
export * from './useTheme';
