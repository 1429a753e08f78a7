import { useState } from 'react';

import { parseCoordinate, validateCoordinate } from '../../utils/location/parseCoordinate';
import { useSettings, useUpdateSettings } from '../useSettings';

/** Six decimals are 0.1 m, and no such number is written with an exponent. */
function formatCoordinate(coordinateDeg) {
  return coordinateDeg === null ? '' : String(Number(coordinateDeg.toFixed(6)));
}

function formatFields(lat, lon) {
  return { lat: formatCoordinate(lat), lon: formatCoordinate(lon) };
}

/**
 * Returns the state of the manual location form. `texts` and `errors` are keyed by axis, and
 * `coordinates` is null unless both texts are valid. `submitForm()` returns whether it saved.
 */
export function useLocationForm() {
  const { manualLat, manualLon } = useSettings();
  const updateSettings = useUpdateSettings();
  const [initialTexts] = useState(() => formatFields(manualLat, manualLon));
  const [texts, setTexts] = useState(initialTexts);
  const [errors, setErrors] = useState({});

  const lat = parseCoordinate(texts.lat, 'lat');
  const lon = parseCoordinate(texts.lon, 'lon');
  const coordinates = lat === null || lon === null ? null : { lat, lon };

  return {
    texts,
    errors,
    coordinates,
    isDirty: texts.lat !== initialTexts.lat || texts.lon !== initialTexts.lon,
    setText(axis, text) {
      setTexts({ ...texts, [axis]: text });
      setErrors({ ...errors, [axis]: undefined });
    },
    setCoordinates(picked) {
      setTexts(formatFields(picked.lat, picked.lon));
      setErrors({});
    },
    submitForm() {
      setErrors({
        lat: validateCoordinate(texts.lat, 'lat').error,
        lon: validateCoordinate(texts.lon, 'lon').error,
      });
      if (coordinates) updateSettings({ locationMode: 'manual', manualLat: lat, manualLon: lon });
      return coordinates !== null;
    },
  };
}
