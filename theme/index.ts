export * from './palette';
export * from './paperTheme';
export * from './themedStyles';
export * from './tokens';
export * from './typography';
