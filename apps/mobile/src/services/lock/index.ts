export { deviceLock } from './deviceLock';
