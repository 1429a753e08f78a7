import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createServices } from '../services/createServices';
import { createFakeForecastSource } from './fakes/forecastSource';
import { createFakePurchases } from './fakes/purchases';
import { DEFAULT_SCENARIO } from './scenario';

const realServices = createServices();
const services = {
  ...realServices,
  forecastSource: createFakeForecastSource(DEFAULT_SCENARIO, realServices.clock),
  purchases: createFakePurchases(DEFAULT_SCENARIO),
};

registerRootComponent(() => <App services={services} />);
