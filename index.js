import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './services/createServices';
import { logUnhandledRejections } from './services/logger';

logUnhandledRejections();
const services = createServices();

registerRootComponent(() => <App services={services} />);
