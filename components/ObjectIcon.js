import { View } from 'react-native';

import { Icon } from './Icon';

const ICONS_BY_KIND = {
  sun: 'sunny',
  moon: 'moon',
  planet: 'planet',
  star: 'star',
  deepsky: 'sparkles',
  satellite: 'rocket',
  probe: 'radio',
  marker: 'disc',
};

/** The round icon of a kind of sky object, for a list row. */
export function ObjectIcon({ kind, isMuted = false }) {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${isMuted ? 'bg-surface' : 'bg-accentSoft'}`}
    >
      <Icon name={ICONS_BY_KIND[kind]} tone={isMuted ? 'secondary' : 'accent'} sizePt={19} />
    </View>
  );
}
