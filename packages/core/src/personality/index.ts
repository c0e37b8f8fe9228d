export * from './dimensions';
export * from './friendCode';
export * from './personality';
export * from './similarity';
