import { logger } from './logger';

/**
 * Listens to an expo-sensors `sensor` and returns a function that stops listening.
 * `onUnavailable` is called, never synchronously, if the sensor is missing, throws or rejects.
 */
export function subscribeToSensor(sensor, { intervalMs, onMeasurement, onUnavailable }) {
  let isActive = true;
  let subscription = null;

  async function startListening() {
    const isAvailable = await sensor.isAvailableAsync();
    if (!isAvailable || !isActive) return false;
    sensor.setUpdateInterval(intervalMs);
    subscription = sensor.addListener(onMeasurement);
    return true;
  }

  startListening()
    .catch((error) => {
      logger.logError('subscribeToSensor', error);
      return false;
    })
    .then((isListening) => {
      if (isActive && !isListening) onUnavailable();
    });

  return function unsubscribe() {
    isActive = false;
    subscription?.remove();
    subscription = null;
  };
}
