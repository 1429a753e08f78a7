import { accessibility } from './accessibility';
import { createAudioService } from './audio';
import { camera } from './camera';
import { clock } from './clock';
import { readConfig } from './config';
import { createForecastSource } from './forecastSource';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { logger } from './logger';
import { mediaLibrary } from './mediaLibrary';
import { createOrbitalDataSource } from './orbitalDataSource';
import { createOrientationService } from './orientation';
import { createPhotoStorage } from './photoStorage';
import { purchases } from './purchases';
import { sharing } from './sharing';
import { createSpeechService } from './speech';
import { storage } from './storage';
import { viewCapture } from './viewCapture';

/** Returns the real adapter of every service. */
export function createServices() {
  const config = readConfig();
  return {
    accessibility,
    audio: createAudioService(),
    camera,
    clock,
    config,
    forecastSource: createForecastSource({ config, clock }),
    haptics,
    keepAwake,
    location,
    logger,
    mediaLibrary,
    orbitalDataSource: createOrbitalDataSource(config),
    orientation: createOrientationService({ clock }),
    photoStorage: createPhotoStorage(),
    purchases,
    sharing,
    speech: createSpeechService(),
    storage,
    viewCapture,
  };
}
