export { ProgressScreen } from './screens/ProgressScreen';
