import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { WorldGrid } from './WorldGrid';

/** The world grid and the two coordinate fields. `form` is from `useLocationForm`. */
export function LocationForm({ form, onSaved }) {
  const { t } = useTranslation('location');

  function saveLocation() {
    if (form.submitForm()) onSaved();
  }

  return (
    <View className="gap-4">
      <AppText tone="secondary" className="px-1">
        {t('instruction')}
      </AppText>
      <WorldGrid coordinates={form.coordinates} onPick={form.setCoordinates} />
      <View className="flex-row gap-3">
        {['lat', 'lon'].map((axis) => (
          <View key={axis} className="flex-1">
            <TextField
              label={t(`${axis}.label`)}
              placeholder={t(`${axis}.placeholder`)}
              error={form.errors[axis] && t(`${axis}.${form.errors[axis]}`)}
              value={form.texts[axis]}
              onChangeText={(text) => form.setText(axis, text)}
              // Numeric keypads lack a minus sign or the hemisphere letters. Android shows its
              // full keyboard for this type.
              keyboardType="numbers-and-punctuation"
              autoCapitalize="characters"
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
