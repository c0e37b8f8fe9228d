export { claimStorage } from './claimStorage';
