import { useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { BottomBar } from './BottomBar';
import { BrightenControl } from './BrightenControl';
import { CameraFeed } from './CameraFeed';
import { findTappedObjectId } from './draw/findTappedObjectId';
import { RaisePhoneHint } from './RaisePhoneHint';
import { SkyBanners } from './SkyBanners';
import { SkyCanvas } from './SkyCanvas';
import { SkyChrome } from './SkyChrome';
import { SkyGestureArea } from './SkyGestureArea';
import { TopBar } from './TopBar';
import { useGuidanceController, useGuidanceField } from '../../hooks/guidance/useGuidance';
import { useGuidanceInput } from '../../hooks/guidance/useGuidanceInput';
import { useSuccessAgeMs } from '../../hooks/guidance/useSuccessAgeMs';
import { useShutter } from '../../hooks/photos/useShutter';
import { useSky } from '../../hooks/sky/useSky';
import { useSkyCamera } from '../../hooks/sky/useSkyCamera';
import { useSkySheet } from '../../hooks/sky/useSkySheet';
import { useFindSkyObject } from '../../hooks/useSatellites';
import { ARROW_CLEARANCE_PT } from '../../utils/projection/arrowPlacement';
import { DetailSheet } from '../details/DetailSheet';
import { GuidanceCard } from '../guidance/GuidanceCard';
import { TimeChip } from '../time/TimeChip';
import { TimeSheet } from '../time/TimeSheet';

/** Minimum distance from the screen center to GuidanceCard while `hasArrow` is false. */
const RETICLE_CLEARANCE_PT = 32;
const MAX_SHEET_HEIGHT_FRACTION = 0.8;

function getMaxBottomInsetPt({ sheet, hasArrow }, { height }) {
  if (sheet) return height * MAX_SHEET_HEIGHT_FRACTION;
  return height / 2 - (hasArrow ? ARROW_CLEARANCE_PT : RETICLE_CLEARANCE_PT);
}

/** Returns the `maxCount` of SkyBanners that leaves space for `sheet` or for the arrow. */
function getMaxBannerCount({ sheet, isAligning, hasRun }) {
  if (sheet || isAligning) return 0;
  return hasRun ? 1 : 2;
}

/** Stacks CameraFeed, SkyCanvas and the controls for `observer`, with at most one `sheet`. */
export function SkyView({ observer, viewport }) {
  const sky = useSky({ observer, viewport });
  const camera = useSkyCamera(sky);
  const canvasRef = useRef(null);
  const shutter = useShutter({
    canvasRef,
    previewRef: camera.previewRef,
    orientation: sky.orientation,
  });
  const findSkyObject = useFindSkyObject();
  const controlLayout = {
    topInsetPt: useSharedValue(0),
    bottomInsetPt: useSharedValue(0),
    cornerSize: useSharedValue({ width: 0, height: 0 }),
  };
  const [sheet, setSheet] = useSkySheet();
  const closeSheet = () => setSheet(null);
  const openDetails = (skyObject) => setSheet({ type: 'details', skyObject });

  const controller = useGuidanceController();
  const successAgeMs = useSuccessAgeMs();
  const hasRun = useGuidanceField('skyObject') !== null;
  const isAligning = useGuidanceField('alignmentStep') !== null;
  const hasArrow = useGuidanceField('hasArrow');
  const isToolbarVisible = !sheet && !hasRun && !isAligning;
  useGuidanceInput(sky, sheet !== null);

  function handleSkyTap(point) {
    const frameInput = canvasRef.current.getFrameInput();
    if (isAligning || !frameInput) return;
    const objectId = findTappedObjectId(frameInput, point);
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
        overlay={controller.overlay}
        successAgeMs={successAgeMs}
        {...controlLayout}
      />
      <SkyGestureArea isDragEnabled={sky.isDragMode} onTap={handleSkyTap} onDrag={sky.dragSky} />
      <SkyChrome
        viewport={viewport}
        {...controlLayout}
        maxBottomInsetPt={getMaxBottomInsetPt({ sheet, hasArrow }, viewport)}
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
              maxCount={getMaxBannerCount({ sheet, isAligning, hasRun })}
              onAlign={controller.openAlignment}
            />
            {isToolbarVisible && !sky.isDragMode && (
              <RaisePhoneHint orientation={sky.orientation} />
            )}
          </>
        }
        corner={isToolbarVisible && <BrightenControl />}
        bottom={
          <>
            {isToolbarVisible && <BottomBar shutter={shutter} />}
            {!sheet && <GuidanceCard onOpenDetails={openDetails} />}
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
