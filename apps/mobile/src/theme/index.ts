export * from './icons';
export * from './metrics';
export * from './palette';
export * from './paperTheme';
export * from './typography';
export * from './pickStyles';
export * from './motion';
export * from './fixedStyle';
