/**
 * Returns "Clear 22:00–05:00" for the `clearRanges` of a forecast `summary`, or null if it has
 * none. `formatTimeRange` is that of `createTimeFormatters`.
 */
export function formatClearRanges(t, { clearRanges, timeMs }, formatTimeRange) {
  if (clearRanges.length === 0) return null;
  const ranges = clearRanges.map((range) => formatTimeRange(range, timeMs));
  return t('forecast:clearRanges', { ranges: ranges.join(t('forecast:rangeSeparator')) });
}
