import { Screen } from '../components/Screen';

export function HighlightsScreen() {
  return <Screen title="Highlights" />;
}
