export * from './FigureTiles';
export * from './FirstFew';
