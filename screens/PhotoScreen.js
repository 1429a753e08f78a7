import { Screen } from '../components/Screen';

export function PhotoScreen() {
  return <Screen title="Photo" />;
}
