// Each object is a small DOM element, because a second full-screen canvas is slow without a GPU.
import { computeLimitingMagnitude } from '../../utils/astronomy/skyBrightness';
import { listBrightObjects } from '../../utils/catalog/brightObjects';
import { computeSunPosition } from '../../utils/catalog/objectPosition';
import { isNewMoon } from '../../utils/catalog/viewingRequirement';
import { SECOND_MS } from '../../utils/math/duration';
import { transposeMatrix } from '../../utils/math/matrix';
import { createPoseMatrix } from '../../utils/orientation/pose';
import { isInViewport, projectPoint } from '../../utils/projection/projectPoint';
import { createViewport } from '../../utils/projection/viewport';

/** Limiting magnitude of a phone's camera preview. */
const MAX_MAGNITUDE = 2.2;

/** `diameterPt` at MAX_MAGNITUDE. A brighter object is larger, as it is when overexposed. */
const MIN_DIAMETER_PT = 8;
const DIAMETER_PT_PER_MAGNITUDE = 4;

/** Returns `{ directionEnu, diameterPt }` for each object that the preview shows at `timeMs`. */
function listLights(observer, timeMs) {
  const skyMaxMagnitude = computeLimitingMagnitude(
    computeSunPosition(observer, timeMs).altitudeDeg
  );
  const maxMagnitude = Math.min(MAX_MAGNITUDE, skyMaxMagnitude);
  return listBrightObjects({ observer, timeMs, maxMagnitude })
    .filter((light) => !isNewMoon(light))
    .filter(({ position }) => position.isUp && position.magnitude <= maxMagnitude)
    .map(({ position: { directionEnu, magnitude } }) => ({
      directionEnu,
      diameterPt: MIN_DIAMETER_PT + DIAMETER_PT_PER_MAGNITUDE * (MAX_MAGNITUDE - magnitude),
    }));
}

function createLightElement({ point, diameterPt }) {
  const element = document.createElement('div');
  element.className = 'camera-light';
  Object.assign(element.style, {
    left: `${point.x}px`,
    top: `${point.y}px`,
    width: `${diameterPt}px`,
  });
  return element;
}

function drawLights(container, lights, pose) {
  const viewport = createViewport(container.getBoundingClientRect());
  const enuToDevice = transposeMatrix(createPoseMatrix(pose));
  const elements = lights
    .map((light) => ({ ...light, point: projectPoint(light.directionEnu, enuToDevice, viewport) }))
    .filter(({ point }) => isInViewport(point, viewport))
    .map(createLightElement);
  container.replaceChildren(...elements);
}

/**
 * Returns `camera` with a preview that also shows the Moon, planets and brightest stars, for the
 * true pose of `phone` and the time of `clock`. Compass error and a chosen time do not move them.
 */
export function createSimulatedCamera(camera, { phone, clock, scenario: { lat, lon } }) {
  const observer = { lat, lon, elevationM: 0 };

  function attachLights(container) {
    let lights = [];
    const redrawLights = () => drawLights(container, lights, phone.getPose());
    function updateLights() {
      lights = listLights(observer, clock.getTimeMs());
      redrawLights();
    }

    updateLights();
    const timer = setInterval(updateLights, SECOND_MS);
    const unsubscribe = phone.subscribeToPose(redrawLights);
    return function detachLights() {
      clearInterval(timer);
      unsubscribe();
    };
  }

  function Preview(previewProps) {
    return (
      <>
        <camera.Preview {...previewProps} />
        <div id="camera-lights" ref={attachLights} />
      </>
    );
  }

  return { ...camera, Preview };
}
