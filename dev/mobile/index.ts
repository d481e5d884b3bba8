import '@expo/metro-runtime';

import App from '@farhop/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppWrapper, registerSystemHandlers } from './deviceServices';
import { createDevServices } from './devServices';

const services = createDevServices();

registerSystemHandlers(services);
registerRootComponent(() => createElement(AppWrapper, null, createElement(App, { services })));
