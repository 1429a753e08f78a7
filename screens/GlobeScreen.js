import { Screen } from '../components/Screen';

export function GlobeScreen() {
  return <Screen title="Globe" />;
}
