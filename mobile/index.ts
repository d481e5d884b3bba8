import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './src/App';
import { registerSystemHandlers } from './src/lib/native/registerSystemHandlers';
import { createProductionServices } from './src/lib/productionServices';

const services = createProductionServices();

registerSystemHandlers(services);
registerRootComponent(() => createElement(App, { services }));
