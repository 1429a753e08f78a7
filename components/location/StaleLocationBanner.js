import { useStaleLocationWarning } from '../../hooks/location/useStaleLocationWarning';
import { Banner } from '../Banner';

/** Renders a warning while `locationStatus` is 'stale', for a screen without `SkyBanners`. */
export function StaleLocationBanner() {
  const warning = useStaleLocationWarning();
  return warning && <Banner {...warning} />;
}
