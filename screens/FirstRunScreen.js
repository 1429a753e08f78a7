import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { CardGroup } from '../components/CardGroup';
import { CameraIllustration } from '../components/firstRun/CameraIllustration';
import { FirstRunStep } from '../components/firstRun/FirstRunStep';
import { ForecastIllustration } from '../components/firstRun/ForecastIllustration';
import { LocationIllustration } from '../components/firstRun/LocationIllustration';
import { LocationForm } from '../components/location/LocationForm';
import { CloudSharingRow } from '../components/settings/CloudSharingRow';
import { useLocationForm } from '../hooks/location/useLocationForm';
import { usePermissions } from '../hooks/usePermissions';
import { useUpdateSettings } from '../hooks/useSettings';

/** Calls `requestAccess` only if `status` is 'undetermined'. Resolves to true if it is granted. */
async function requestPermissionOnce({ status, requestAccess }) {
  return (status === 'undetermined' ? await requestAccess() : status) === 'granted';
}

/** Requests the camera and location permissions, then displays the `cloudSharing` switch. */
export function FirstRunScreen() {
  const { t } = useTranslation('firstRun');
  const { cameraPermission, locationPermission } = usePermissions();
  const updateSettings = useUpdateSettings();
  const locationForm = useLocationForm();
  const [step, setStep] = useState('camera');

  async function requestCameraPermission() {
    await requestPermissionOnce(cameraPermission);
    setStep('location');
  }

  async function requestLocationPermission() {
    setStep((await requestPermissionOnce(locationPermission)) ? 'forecast' : 'manualLocation');
  }

  switch (step) {
    case 'camera':
      return (
        <FirstRunStep
          stepNumber={1}
          illustration={<CameraIllustration />}
          title={t('camera.title')}
          message={t('camera.message')}
        >
          <Button label={t('continue')} onPress={requestCameraPermission} />
        </FirstRunStep>
      );
    case 'location':
      return (
        <FirstRunStep
          stepNumber={2}
          illustration={<LocationIllustration />}
          title={t('location.title')}
          message={t('location.message')}
        >
          <Button label={t('continue')} onPress={requestLocationPermission} />
        </FirstRunStep>
      );
    case 'manualLocation':
      return (
        <FirstRunStep stepNumber={2} title={t('manualLocation.title')}>
          <LocationForm form={locationForm} onSaved={() => setStep('forecast')} />
          <Button
            variant="text"
            isCompact
            label={t('manualLocation.skip')}
            onPress={() => setStep('forecast')}
          />
        </FirstRunStep>
      );
    default:
      return (
        <FirstRunStep
          stepNumber={3}
          illustration={<ForecastIllustration />}
          title={t('forecast.title')}
          message={t('forecast.message')}
        >
          <CardGroup>
            <CloudSharingRow />
          </CardGroup>
          <Button
            label={t('forecast.finish')}
            onPress={() => updateSettings({ hasCompletedFirstRun: true })}
          />
        </FirstRunStep>
      );
  }
}
