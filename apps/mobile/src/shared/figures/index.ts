export * from './AmountRow';
export * from './FigureTiles';
export * from './FirstFew';
