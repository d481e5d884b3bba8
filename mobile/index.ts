import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './src/App';
import { createProductionServices } from './src/lib/productionServices';
import { registerWidgets } from './src/widgets/widgetPublisher';

const services = createProductionServices();

registerWidgets();
registerRootComponent(() => createElement(App, { services }));
