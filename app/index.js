import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import app from './app.json';
import { createPhoneDevices, registerBackgroundHandlers } from './src/devices/phone/index.js';
import { PhoneApp } from './src/PhoneApp.jsx';
import { createPhoneRuntime } from './src/phoneRuntime.js';

// The system also runs this file with no screen, so tracking is set up here, outside React.
const devices = createPhoneDevices();
const runtime = createPhoneRuntime(devices);
registerBackgroundHandlers(devices);

const Lanterne = () => createElement(PhoneApp, { runtime });
AppRegistry.registerComponent(app.name, () => Lanterne);
