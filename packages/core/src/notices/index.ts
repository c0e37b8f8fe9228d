export * from './delivery';
export * from './prefs';
