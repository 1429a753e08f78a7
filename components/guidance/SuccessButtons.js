import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGuidanceController } from '../../hooks/guidance/useGuidance';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ToolbarButton } from '../ToolbarButton';
import { NowButton } from './NowButton';

/**
 * The `footer` of SuccessCard. While `status.hasArrow`, it has a button for `resumeRun`, which is
 * only an icon if `isCompact`. A non-null `onRetrySave` replaces the button for `openAlignment`.
 */
export function SuccessButtons({ status, isCompact, onRetrySave, onOpenDetails }) {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const controller = useGuidanceController();
  const { skyObject, successLine, hasArrow } = status;
  const canAlign = successLine.isObservable && !status.isDragMode && !onRetrySave;

  function openGlobeOrDetails() {
    if (skyObject.kind === 'planet') navigation.navigate('Globe', { planetId: skyObject.id });
    else onOpenDetails(skyObject);
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <ButtonRow>
          {status.chosenTimeMs !== null && <NowButton />}
          {onRetrySave && (
            <Button variant="secondary" isCompact label={t('common:retry')} onPress={onRetrySave} />
          )}
          {canAlign && (
            <Button
              variant="secondary"
              isCompact
              label={t('notThere')}
              onPress={controller.openAlignment}
            />
          )}
          <Button
            variant={hasArrow ? 'secondary' : 'primary'}
            isCompact
            label={t('lookCloser')}
            onPress={openGlobeOrDetails}
          />
          {hasArrow && !isCompact && (
            <Button isCompact label={t('resume')} onPress={controller.resumeRun} />
          )}
        </ButtonRow>
      </View>
      {hasArrow && isCompact && (
        <ToolbarButton icon="navigate" label={t('resume')} onPress={controller.resumeRun} />
      )}
    </View>
  );
}
