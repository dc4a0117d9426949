import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';
import './src/theme/global.css';

// Created at module scope, because Notifee needs its event handlers before any component mounts.
const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
