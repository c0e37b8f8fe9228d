export * from './day';
export * from './format';
export * from './localDate';
export * from './month';
export * from './range';
export * from './week';
