/** Returns `lat` and `lon` with at most two decimals, as in "33.87° S, 151.2° E". */
export function formatCoordinates(t, { lat, lon }) {
  const formatDegrees = (coordinateDeg) => Number(Math.abs(coordinateDeg).toFixed(2));
  return t('location:coordinates', {
    latDeg: formatDegrees(lat),
    latHemisphere: t(`sky:compassLetters.${lat < 0 ? 'south' : 'north'}`),
    lonDeg: formatDegrees(lon),
    lonHemisphere: t(`sky:compassLetters.${lon < 0 ? 'west' : 'east'}`),
  });
}
