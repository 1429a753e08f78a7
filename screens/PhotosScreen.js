import { Screen } from '../components/Screen';

export function PhotosScreen() {
  return <Screen title="Photos" />;
}
