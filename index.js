import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './services/createServices';

const services = createServices();

registerRootComponent(() => <App services={services} />);
