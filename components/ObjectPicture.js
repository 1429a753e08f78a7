import { Image, View } from 'react-native';

import { Icon } from './Icon';
import { FigureDrawing } from './pictures/FigureDrawing';
import { BODY_IMAGES, SYMBOL_IMAGES } from './pictures/pictureImages';
import { usePalette } from '../hooks/usePalette';
import { useSettings } from '../hooks/useSettings';
import { isFigure } from '../utils/catalog/constellations';

/** Ionicons for the kinds that have no entry in SYMBOL_IMAGES. */
const ICONS_BY_KIND = {
  sun: 'sunny',
  star: 'star',
  deepsky: 'sparkles',
  probe: 'radio',
  marker: 'disc',
};

/** Sizes as fractions of `sizePt`. */
const FIGURE_FRACTION = 0.8;
const ICON_FRACTION = 0.46;

const MUTED_OPACITY = 0.55;

function BodyImage({ images, sizePt, isMuted }) {
  const { nightMode } = useSettings();
  return (
    <Image
      aria-hidden
      source={nightMode ? images.night : images.natural}
      style={{ width: sizePt, height: sizePt, opacity: isMuted ? MUTED_OPACITY : 1 }}
    />
  );
}

function ObjectSymbol({ skyObject, sizePt, tone }) {
  const palette = usePalette();
  if (isFigure(skyObject)) {
    return <FigureDrawing figure={skyObject} diameterPt={sizePt * FIGURE_FRACTION} tone={tone} />;
  }
  const source = SYMBOL_IMAGES[skyObject.deepSkyType ?? skyObject.kind];
  if (source) {
    const style = { width: sizePt, height: sizePt };
    return <Image source={source} tintColor={palette[tone]} style={style} />;
  }
  return <Icon name={ICONS_BY_KIND[skyObject.kind]} tone={tone} sizePt={sizePt * ICON_FRACTION} />;
}

/**
 * A decorative picture of `skyObject`, `sizePt` square: the globe of the Moon or a planet, the
 * lines of a constellation or asterism, otherwise the symbol of its type. `isMuted` dims it.
 */
export function ObjectPicture({ skyObject, sizePt = 40, isMuted = false }) {
  const images = BODY_IMAGES[skyObject.id];
  if (images) return <BodyImage images={images} sizePt={sizePt} isMuted={isMuted} />;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isMuted ? 'bg-surface' : 'bg-accentSoft'}`}
      style={{ width: sizePt, height: sizePt }}
    >
      <ObjectSymbol skyObject={skyObject} sizePt={sizePt} tone={isMuted ? 'secondary' : 'accent'} />
    </View>
  );
}
