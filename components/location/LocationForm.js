import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { CoordinatePicker } from './CoordinatePicker';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Returns the message of `errorKey` for `axis`, or its general message if `axis` has none. */
function formatFieldError(t, axis, errorKey) {
  return errorKey && t([`${axis}.${errorKey}`, errorKey]);
}

/** Renders `form` (from `useLocationForm`), and calls `onSaved` after a valid submission. */
export function LocationForm({ form, onSaved }) {
  const { t } = useTranslation('location');
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;

  function saveLocation() {
    if (form.submitForm()) onSaved();
  }

  return (
    <View className="gap-4">
      <AppText tone="secondary" className="px-1">
        {t('instruction')}
      </AppText>
      <CoordinatePicker coordinates={form.coordinates} onPick={form.setCoordinates} />
      <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
        {['lat', 'lon'].map((axis) => (
          <View key={axis} className={isStacked ? 'w-full' : 'flex-1'}>
            <TextField
              label={t(`${axis}.label`)}
              placeholder={t(`${axis}.placeholder`)}
              error={formatFieldError(t, axis, form.errors[axis])}
              value={form.texts[axis]}
              onChangeText={(text) => form.setText(axis, text)}
              // 'numeric' and 'decimal-pad' lack a minus sign or the hemisphere letters. Android
              // shows its default keyboard for this iOS-only type.
              keyboardType="numbers-and-punctuation"
              // Capitalizing would turn the seconds suffix "s" into the hemisphere "S".
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
            />
          </View>
        ))}
      </View>
      <Button label={t('save')} onPress={saveLocation} />
    </View>
  );
}
