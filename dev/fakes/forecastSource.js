export function createFakeForecastSource() {
  return {};
}
