export { MEMO_MARK } from './payee';
export * from './recognise';
export { wordsOf } from './words';
