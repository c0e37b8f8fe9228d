export { RecoveryCodeScreen } from './screens/RecoveryCodeScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
