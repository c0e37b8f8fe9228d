export * from './AmountRow';
export * from './FigureRow';
export * from './FigureTiles';
export * from './FirstFew';
