import { Screen } from '../components/Screen';

export function CaptureScreen() {
  return <Screen title="Capture" />;
}
