export * from './books';
export * from './goal';
export * from './pay';
export * from './timeline';
