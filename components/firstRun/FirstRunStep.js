import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppMark } from '../AppMark';
import { AppText } from '../AppText';
import { Screen, ScreenContent } from '../Screen';

const STEP_NUMBERS = [1, 2, 3];

function StepHeader({ stepNumber }) {
  const { t } = useTranslation('firstRun');
  return (
    <View className="flex-row items-center gap-2 px-5 py-4">
      <AppMark sizePt={30} />
      <AppText variant="title" className="flex-1">
        {t('common:appName')}
      </AppText>
      <View
        className="flex-row gap-1.5"
        accessible
        aria-label={t('progress', { number: stepNumber, count: STEP_NUMBERS.length })}
      >
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            className={`h-1.5 rounded-full ${number === stepNumber ? 'w-5 bg-accent' : 'w-1.5 bg-track'}`}
          />
        ))}
      </View>
    </View>
  );
}

/** One page of the first run. `illustration` is optional, and `children` are the controls. */
export function FirstRunStep({ stepNumber, illustration, title, message, children }) {
  return (
    <Screen>
      <StepHeader stepNumber={stepNumber} />
      <ScreenContent>
        {illustration}
        <View className="gap-3 px-1">
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          {message && <AppText tone="secondary">{message}</AppText>}
        </View>
        <View className="gap-3">{children}</View>
      </ScreenContent>
    </Screen>
  );
}
