/* global __APP_CONFIG__ -- written in by babel.config.js */
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createDevices } from './native/devices';
import { views } from './native/views';

const config = __APP_CONFIG__;
const devices = createDevices();

function Sayslip() {
  return <App devices={devices} views={views} config={config} />;
}

AppRegistry.registerComponent(name, () => Sayslip);
