import { useState } from 'react';

import { isKeystroke } from '../../utils/location/isKeystroke';
import { splitCoordinatePair, validateCoordinate } from '../../utils/location/parseCoordinate';
import { useSettings, useUpdateSettings } from '../useSettings';

/** Rounds to six decimals (0.1 m), at which `String` never uses exponent notation. */
function formatCoordinate(coordinateDeg) {
  return coordinateDeg === null ? '' : String(Number(coordinateDeg.toFixed(6)));
}

function formatFields(lat, lon) {
  return { lat: formatCoordinate(lat), lon: formatCoordinate(lon) };
}

/** If only one field of `texts` was edited and it holds a pair, returns that pair, else null. */
function findTypedPair(texts, initialTexts) {
  const editedAxes = ['lat', 'lon'].filter((axis) => texts[axis] !== initialTexts[axis]);
  return editedAxes.length === 1 ? splitCoordinatePair(texts[editedAxes[0]]) : null;
}

/**
 * Returns the state of the manual location form. `texts` and `errors` are keyed by axis, and
 * `coordinates` is null unless both are valid. `submitForm()` returns whether it saved.
 */
export function useLocationForm() {
  const { manualLat, manualLon } = useSettings();
  const updateSettings = useUpdateSettings();
  const [initialTexts] = useState(() => formatFields(manualLat, manualLon));
  const [texts, setTexts] = useState(initialTexts);
  const [errors, setErrors] = useState({});

  const resolvedTexts = findTypedPair(texts, initialTexts) ?? texts;
  const lat = validateCoordinate(resolvedTexts.lat, 'lat');
  const lon = validateCoordinate(resolvedTexts.lon, 'lon');
  const coordinates = lat.error || lon.error ? null : { lat: lat.valueDeg, lon: lon.valueDeg };

  function replaceTexts(newTexts) {
    setTexts(newTexts);
    setErrors({});
  }

  function setText(axis, text) {
    // A pair that is typed one character at a time is incomplete, so only `submitForm` splits it.
    const pastedPair = isKeystroke(texts[axis], text) ? null : splitCoordinatePair(text);
    if (pastedPair) {
      replaceTexts(pastedPair);
    } else {
      setTexts({ ...texts, [axis]: text });
      setErrors({ ...errors, [axis]: undefined });
    }
  }

  function submitForm() {
    setTexts(resolvedTexts);
    setErrors({ lat: lat.error, lon: lon.error });
    if (!coordinates) return false;
    updateSettings({ locationMode: 'manual', manualLat: lat.valueDeg, manualLon: lon.valueDeg });
    return true;
  }

  return {
    texts,
    errors,
    coordinates,
    isDirty: texts.lat !== initialTexts.lat || texts.lon !== initialTexts.lon,
    setText,
    setCoordinates: (picked) => replaceTexts(formatFields(picked.lat, picked.lon)),
    submitForm,
  };
}
