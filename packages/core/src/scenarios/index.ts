export * from './baseline';
export * from './change';
export * from './goalPreview';
export * from './preview';
export * from './stillToCome';
