import { useEffect, useState } from 'react';

import { useGuidanceController } from '../guidance/useGuidance';

/**
 * Returns `[sheet, setSheet]`. `sheet` is `{ type: 'time' }`, `{ type: 'details', skyObject }` or
 * null. A sheet pauses guidance, so it closes when a run or Align starts on any screen.
 */
export function useSkySheet() {
  const controller = useGuidanceController();
  const [sheet, setSheet] = useState(null);
  useEffect(() => controller.subscribeToStart(() => setSheet(null)), [controller]);
  return [sheet, setSheet];
}
