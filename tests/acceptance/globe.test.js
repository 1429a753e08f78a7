import {
  getOffsetLabels,
  measureDiameterPt,
  mockGlobeTexture,
  openJupiterGlobe,
  openJupiterSheet,
  pinchGlobe,
} from '../support/app/globe';
import { expectReferenceOffsets, MOONS_TIME_UTC } from '../support/jupiterMoonsReference';

beforeEach(mockGlobeTexture);

describe('acceptance check 6', () => {
  test("Jupiter's sheet lists the four moons with their offsets", async () => {
    await openJupiterSheet();
    expectReferenceOffsets(getOffsetLabels(), MOONS_TIME_UTC);
  });

  test("Jupiter's globe lists the four moons with their offsets", async () => {
    await openJupiterGlobe();
    expectReferenceOffsets(getOffsetLabels(), MOONS_TIME_UTC);
  });

  test('a pinch zooms the globe by its scale', async () => {
    const app = await openJupiterGlobe();
    const initialDiameterPt = measureDiameterPt();
    await pinchGlobe(app, 2);
    expect(measureDiameterPt() / initialDiameterPt).toBeCloseTo(2);
  });
});
