import { Screen } from '../components/Screen';

export function ForecastScreen() {
  return <Screen title="Forecast" />;
}
