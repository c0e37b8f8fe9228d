import { registerRootComponent } from 'expo';
// Metro runs a module only once it is used. These register the background sync, which mounts no screen.
import './src/i18n';
import './src/navigation/screens';
import { App } from './src/App';

registerRootComponent(App);
