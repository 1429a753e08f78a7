export function JupiterMoons() {
  return null;
}
