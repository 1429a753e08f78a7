import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { BottomBar } from './BottomBar';
import { BrightenControl } from './BrightenControl';
import { CameraFeed } from './CameraFeed';
import { SkyBanners } from './SkyBanners';
import { SkyCanvas } from './SkyCanvas';
import { SkyChrome } from './SkyChrome';
import { SkyGestureArea } from './SkyGestureArea';
import { TopBar } from './TopBar';
import { useGuidanceRun } from '../../hooks/guidance/useGuidanceRun';
import { useShutter } from '../../hooks/photos/useShutter';
import { useSky } from '../../hooks/sky/useSky';
import { useSkyCamera } from '../../hooks/sky/useSkyCamera';
import { useFindSkyObject } from '../../hooks/useSatellites';
import { RETICLE_OVERLAY } from '../../utils/guidance/overlay';
import { createObservable } from '../../utils/observable';
import { findTappedObjectId } from '../../utils/projection/labelLayout';
import { DetailSheet } from '../details/DetailSheet';
import { AlignSheet } from '../guidance/AlignSheet';
import { GuidanceCard } from '../guidance/GuidanceCard';
import { TimeChip } from '../time/TimeChip';
import { TimeSheet } from '../time/TimeSheet';

const ALIGN_OVERLAY = createObservable(RETICLE_OVERLAY);

/**
 * The guidance card and the Align sheet end this far below the screen center, clear of the reticle.
 */
const RETICLE_CLEARANCE_PT = 32;
const TALL_SHEET_FRACTION = 0.8;

function getMaxBottomInsetPt(sheet, { height }) {
  const isTall = sheet?.type === 'details' || sheet?.type === 'time';
  return isTall ? height * TALL_SHEET_FRACTION : height / 2 - RETICLE_CLEARANCE_PT;
}

/** Fewer banners leave room for a sheet or for the arrow. */
function getMaxBannerCount(sheet, run) {
  if (sheet) return 0;
  return run ? 1 : 2;
}

/** The camera, the drawn sky and the controls over them. One sheet is open at a time. */
export function SkyView({ observer, viewport }) {
  const sky = useSky({ observer, viewport });
  const camera = useSkyCamera(sky);
  const canvasRef = useRef(null);
  const shutter = useShutter({ canvasRef, previewRef: camera.previewRef });
  const findSkyObject = useFindSkyObject();
  const { run } = useGuidanceRun();
  const insets = { topInsetPt: useSharedValue(0), bottomInsetPt: useSharedValue(0) };

  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openAlignSheet = () => setSheet({ type: 'align' });
  const isBrowsing = !sheet && !run;

  // A run can start from any screen, and a sheet that is still open would pause it.
  const [previousRun, setPreviousRun] = useState(run);
  if (run !== previousRun) {
    setPreviousRun(run);
    closeSheet();
  }

  function handleSkyTap(point) {
    if (sheet?.type === 'align') return;
    const objectId = findTappedObjectId(canvasRef.current.getLabels(), point);
    const skyObject = objectId && findSkyObject(objectId);
    setSheet(skyObject ? { type: 'details', skyObject } : null);
  }

  return (
    <>
      {camera.isRunning && <CameraFeed camera={camera} />}
      <SkyCanvas
        ref={canvasRef}
        viewport={viewport}
        scene={sky.scene}
        orientation={sky.orientation}
        overlay={sheet?.type === 'align' ? ALIGN_OVERLAY : sky.overlay}
        {...insets}
      />
      <SkyGestureArea isDragEnabled={sky.isDragMode} onTap={handleSkyTap} onDrag={sky.dragSky} />
      <SkyChrome
        viewport={viewport}
        {...insets}
        maxBottomInsetPt={getMaxBottomInsetPt(sheet, viewport)}
        top={
          <>
            <TopBar>
              <TimeChip
                onPress={() => setSheet(sheet?.type === 'time' ? null : { type: 'time' })}
              />
            </TopBar>
            <SkyBanners
              sky={sky}
              hasCameraFailed={camera.hasFailed}
              maxCount={getMaxBannerCount(sheet, run)}
              onAlign={openAlignSheet}
            />
          </>
        }
        aboveBottom={isBrowsing && <BrightenControl />}
        bottom={
          <>
            {isBrowsing && <BottomBar shutter={shutter} />}
            {run && (
              <GuidanceCard
                key={run.runId}
                target={run.skyObject}
                sky={sky}
                isCovered={sheet !== null}
                onAlign={openAlignSheet}
              />
            )}
            {sheet?.type === 'align' && <AlignSheet sky={sky} onClose={closeSheet} />}
            {sheet?.type === 'time' && <TimeSheet onClose={closeSheet} />}
            {sheet?.type === 'details' && (
              <DetailSheet skyObject={sheet.skyObject} observer={observer} onClose={closeSheet} />
            )}
          </>
        }
      />
    </>
  );
}
