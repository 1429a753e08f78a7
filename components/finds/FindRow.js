import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTakeMeTo } from '../../hooks/guidance/useTakeMeTo';
import { useFindDetails } from '../../hooks/useFindDetails';
import { useShowToast } from '../../hooks/useToast';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ObjectPicture } from '../ObjectPicture';
import { SpringPressable } from '../SpringPressable';
import { ROW_PRESSED_SCALE } from '../theme';

const UNKNOWN_SATELLITE = { kind: 'satellite' };

/** One `find`. A press starts a run to its object, and its delete button calls `onDelete(find)`. */
export function FindRow({ find, isUnsaved, onDelete }) {
  const { t } = useTranslation('finds');
  const takeMeTo = useTakeMeTo();
  const showToast = useShowToast();
  const { skyObject, name, time } = useFindDetails(find);

  function startRun() {
    if (skyObject) takeMeTo(skyObject);
    else showToast(t('noOrbit'));
  }

  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <SpringPressable
          aria-label={isUnsaved ? `${name}. ${time}. ${t('unsaved.badge')}` : `${name}. ${time}`}
          pressedScale={ROW_PRESSED_SCALE}
          className="min-h-16 flex-row items-center gap-3 py-2.5 pl-4 pr-2"
          onPress={startRun}
        >
          <ObjectPicture skyObject={skyObject ?? UNKNOWN_SATELLITE} isMuted={!skyObject} />
          <View className="flex-1 gap-0.5">
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" tone="secondary">
              {time}
            </AppText>
            {isUnsaved && (
              <View className="flex-row items-center gap-1">
                <Icon name="alert-circle-outline" tone="warning" sizePt={15} />
                <AppText variant="caption" tone="warning">
                  {t('unsaved.badge')}
                </AppText>
              </View>
            )}
          </View>
        </SpringPressable>
      </View>
      <SpringPressable
        aria-label={t('delete.label', { name, time })}
        pressedScale={0.9}
        className="h-11 w-11 items-center justify-center"
        onPress={() => onDelete(find)}
      >
        <Icon name="trash-outline" tone="secondary" sizePt={19} />
      </SpringPressable>
    </View>
  );
}
