// Orbital data: CelesTrak, from US Space Command / Space-Track.org, on 2027-01-02.
// NAUKA is docked to the ISS, and SZ-21 MODULE decays within the 14-day validity of its set.
const ELEMENT_SETS = [
  {
    name: 'ISS (ZARYA)',
    groups: ['stations', 'visual'],
    line1: '1 25544U 98067A   27002.43914622  .00006966  00000+0  12941-3 0  9998',
    line2: '2 25544  51.6330  33.8435 0006275 194.7000 165.3807 15.50108518602649',
  },
  {
    name: 'CSS (TIANHE)',
    groups: ['stations', 'visual'],
    line1: '1 48274U 21035A   27002.47900682  .00011756  00000+0  14742-3 0  9993',
    line2: '2 48274  41.4675 190.8873 0007053 196.7058 163.3549 15.59574305324296',
  },
  {
    name: 'ISS (NAUKA)',
    groups: ['stations'],
    line1: '1 49044U 21066A   27002.43914622  .00006966  00000+0  12941-3 0  9994',
    line2: '2 49044  51.6330  33.8435 0006275 194.7000 165.3807 15.50108518587631',
  },
  {
    name: 'SZ-21 MODULE',
    groups: ['stations', 'visual'],
    line1: '1 66515U 25246C   27002.38988806  .02458925  81009-5  31118-3 0  9998',
    line2: '2 66515  41.4570 120.4980 0006930   2.5772 357.5127 16.34855629 65461',
  },
  {
    name: 'HST',
    groups: ['visual'],
    line1: '1 20580U 90037B   27002.50942374  .00005211  00000+0  15272-3 0  9997',
    line2: '2 20580  28.4719 156.1699 0001986 190.4998 169.5557 15.32752614819168',
  },
  {
    name: 'ATLAS CENTAUR 2',
    groups: ['visual'],
    line1: '1 00694U 63047A   27002.26184566  .00000852  00000+0  88924-4 0  9997',
    line2: '2 00694  30.3565 325.6666 0543977 193.8566 164.6549 14.13012271173873',
  },
  {
    name: 'AJISAI (EGS)',
    groups: ['visual'],
    line1: '1 16908U 86061A   27002.53013774 -.00000086  00000+0  77690-4 0  9993',
    line2: '2 16908  50.0083 254.4214 0011273 328.9276  68.2993 12.44518189505218',
  },
  {
    name: 'SL-16 R/B',
    groups: ['visual'],
    line1: '1 22285U 92093B   27002.52862784 -.00000153  00000+0 -53727-4 0  9993',
    line2: '2 22285  71.0216  96.9016 0005923 231.7659 128.2932 14.15485660755443',
  },
  {
    name: 'SL-16 R/B',
    groups: ['visual'],
    line1: '1 23405U 94077B   27002.53273954  .00000189  00000+0  12116-3 0  9991',
    line2: '2 23405  70.9833  83.7622 0000878   5.5193 354.5939 14.15590586658528',
  },
  {
    name: 'TERRA',
    groups: ['visual'],
    line1: '1 25994U 99068A   27002.55725078  .00000253  00000+0  58354-4 0  9999',
    line2: '2 25994  97.9200  48.9773 0005893 115.6747  44.5439 14.62740642438721',
  },
  {
    name: 'ENVISAT',
    groups: ['visual'],
    line1: '1 27386U 02009A   27002.45883860  .00000056  00000+0  32023-4 0  9994',
    line2: '2 27386  98.4114 314.5979 0001082  90.5052  19.7577 14.39103923302146',
  },
  {
    name: 'ACS3',
    groups: ['visual'],
    line1: '1 59588U 24077B   27002.51970487  .00016642  00000+0  10281-1 0  9998',
    line2: '2 59588  97.3623 244.4017 0113262 307.6853  51.4088 14.02195534135892',
  },
];

const NAME_LINE_LENGTH = 24;

/** Returns the canned element sets of `group` in CelesTrak's TLE format. */
export function formatCannedGroup(group) {
  return ELEMENT_SETS.filter(({ groups }) => groups.includes(group))
    .map(({ name, line1, line2 }) => `${name.padEnd(NAME_LINE_LENGTH)}\r\n${line1}\r\n${line2}\r\n`)
    .join('');
}

/** Returns an orbital data source that answers with the canned element sets. */
export function createCannedOrbitalDataSource() {
  return { get: async (group) => formatCannedGroup(group) };
}

/** Returns an orbital data source that rejects, as the real one does without a connection. */
export function createFailingOrbitalDataSource() {
  return {
    async get(group) {
      throw new Error(`Simulated network failure for group=${group}`);
    },
  };
}
