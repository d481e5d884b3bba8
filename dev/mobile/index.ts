import '@expo/metro-runtime';

import App from '@farhop/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from './devServices';

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
