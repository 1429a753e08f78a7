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
  constellation: 'analytics',
  asterism: 'analytics',
};

/** The decorative picture of `skyObject`, `sizePt` square. `isMuted` dims it. */
export function ObjectPicture({ skyObject, sizePt = 40, isMuted = false }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${isMuted ? 'bg-surface' : 'bg-accentSoft'}`}
      style={{ width: sizePt, height: sizePt }}
    >
      <Icon
        name={ICONS_BY_KIND[skyObject.kind]}
        tone={isMuted ? 'secondary' : 'accent'}
        sizePt={sizePt / 2}
      />
    </View>
  );
}
