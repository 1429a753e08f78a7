import { formatCannedGroup } from '../../dev/fakes/cannedOrbitalData';
import { parseOrbitalElements } from '../../utils/satellites/orbitalElements';

/** The element sets of the canned orbital data source. Their epochs are near 2027-01-02. */
export const CANNED_ORBITAL_ELEMENTS = ['stations', 'visual'].flatMap((group) =>
  parseOrbitalElements(formatCannedGroup(group), group, '2027-01-03T00:00:00.000Z')
);

function findElement(noradId) {
  return CANNED_ORBITAL_ELEMENTS.find((element) => element.noradId === noradId);
}

/** The element set of fixtures/satellite-passes.json, valid until 2027-01-16T10:32Z. */
export const ISS_ELEMENT = findElement(25544);

/** An object that has decayed by 2027-01-10, while its element set is still valid. */
export const DECAYING_ELEMENT = findElement(66515);
