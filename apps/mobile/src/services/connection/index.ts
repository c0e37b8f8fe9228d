export { watchConnection } from './watchConnection';
