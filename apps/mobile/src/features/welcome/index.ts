export { RecoveryCode } from './components/RecoveryCode';
export { RecoveryCodeScreen } from './screens/RecoveryCodeScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
