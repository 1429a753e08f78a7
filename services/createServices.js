import { accessibility } from './accessibility';
import { camera } from './camera';
import { clock } from './clock';
import { readConfig } from './config';
import { createForecastSource } from './forecastSource';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { createOrbitalDataSource } from './orbitalDataSource';
import { createOrientationService } from './orientation';
import { purchases } from './purchases';
import { sharing } from './sharing';
import { createSpeechService } from './speech';
import { storage } from './storage';

/** Returns the real adapter of every service. */
export function createServices() {
  const config = readConfig();
  return {
    accessibility,
    camera,
    clock,
    config,
    forecastSource: createForecastSource({ config, clock }),
    haptics,
    keepAwake,
    location,
    orbitalDataSource: createOrbitalDataSource(config),
    orientation: createOrientationService({ clock }),
    purchases,
    sharing,
    speech: createSpeechService(),
    storage,
  };
}
