// The images that `npm run build:pictures` renders.
import cluster from '../../assets/pictures/cluster.png';
import galaxy from '../../assets/pictures/galaxy.png';
import jupiterNight from '../../assets/pictures/jupiter-night.png';
import jupiter from '../../assets/pictures/jupiter.png';
import marsNight from '../../assets/pictures/mars-night.png';
import mars from '../../assets/pictures/mars.png';
import mercuryNight from '../../assets/pictures/mercury-night.png';
import mercury from '../../assets/pictures/mercury.png';
import moonNight from '../../assets/pictures/moon-night.png';
import moon from '../../assets/pictures/moon.png';
import nebula from '../../assets/pictures/nebula.png';
import neptuneNight from '../../assets/pictures/neptune-night.png';
import neptune from '../../assets/pictures/neptune.png';
import radiant from '../../assets/pictures/radiant.png';
import satellite from '../../assets/pictures/satellite.png';
import saturnNight from '../../assets/pictures/saturn-night.png';
import saturn from '../../assets/pictures/saturn.png';
import uranusNight from '../../assets/pictures/uranus-night.png';
import uranus from '../../assets/pictures/uranus.png';
import venusNight from '../../assets/pictures/venus-night.png';
import venus from '../../assets/pictures/venus.png';

/** `{ natural, night }` by sky object id. */
export const BODY_IMAGES = {
  moon: { natural: moon, night: moonNight },
  mercury: { natural: mercury, night: mercuryNight },
  venus: { natural: venus, night: venusNight },
  mars: { natural: mars, night: marsNight },
  jupiter: { natural: jupiter, night: jupiterNight },
  saturn: { natural: saturn, night: saturnNight },
  uranus: { natural: uranus, night: uranusNight },
  neptune: { natural: neptune, night: neptuneNight },
};

/** White symbols, to be tinted, by `deepSkyType` or `kind`. */
export const SYMBOL_IMAGES = {
  galaxy,
  nebula,
  clusterWithNebula: nebula,
  darkNebula: nebula,
  planetaryNebula: nebula,
  supernovaRemnant: nebula,
  openCluster: cluster,
  globularCluster: cluster,
  starCloud: cluster,
  radiant,
  satellite,
};
