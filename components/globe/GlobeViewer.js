import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useGlobeControls } from '../../hooks/globe/useGlobeControls';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { GLOBES } from '../../utils/globe/globes';
import { ZOOM_RANGE } from '../../utils/globe/globeView';
import { AppText } from '../AppText';
import { StatusMessage } from '../StatusMessage';
import { CARD_CLASSES, OVERLAY_MAX_FONT_SCALE } from '../theme';
import { ToolbarButton } from '../ToolbarButton';
import { GlobeCanvas } from './GlobeCanvas';
import { useGlobeStyle } from './useGlobeStyle';

/** 1.6³ ≈ 4, so three button presses span ZOOM_RANGE. */
const ZOOM_STEP_FACTOR = 1.6;

function ZoomBar({ zoom, onMultiplyZoom }) {
  const { t } = useTranslation('globe');
  return (
    <View className="flex-row items-center gap-2 py-1.5 pl-4 pr-2">
      <AppText
        variant="footnote"
        tone="secondary"
        className="flex-1"
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
      >
        {t('gestureHint')}
      </AppText>
      <ToolbarButton
        icon="remove"
        label={t('zoomOut')}
        isRepeatable
        disabled={zoom <= ZOOM_RANGE.minimum}
        onPress={() => onMultiplyZoom(1 / ZOOM_STEP_FACTOR)}
      />
      <ToolbarButton
        icon="add"
        label={t('zoomIn')}
        isRepeatable
        disabled={zoom >= ZOOM_RANGE.maximum}
        onPress={() => onMultiplyZoom(ZOOM_STEP_FACTOR)}
      />
    </View>
  );
}

/** Renders the globe of `planetId` with its drag and pinch gestures and zoom buttons. */
export function GlobeViewer({ planetId }) {
  const { t } = useTranslation('globe');
  const [size, handleLayout] = useLayoutSize();
  const { style, loadError } = useGlobeStyle(planetId);
  const { view, gesture, settledZoom, multiplyZoom } = useGlobeControls(GLOBES[planetId], size);

  if (loadError) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title={t('loadFailedTitle')}
        message={t('loadFailedMessage')}
      />
    );
  }
  return (
    <View className={`flex-1 overflow-hidden ${CARD_CLASSES}`}>
      <GestureDetector gesture={gesture}>
        <View
          className="flex-1 bg-background"
          collapsable={false}
          accessible
          role="img"
          aria-label={t(`descriptions.${planetId}`)}
          onLayout={handleLayout}
        >
          {style && size && <GlobeCanvas globeStyle={style} size={size} {...view} />}
        </View>
      </GestureDetector>
      <ZoomBar zoom={settledZoom} onMultiplyZoom={multiplyZoom} />
    </View>
  );
}
