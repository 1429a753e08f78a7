import { EMPTY_ORBITAL_DATA, ORBITAL_DATA_SCHEMA } from '../satellites/orbitalData';

export const ORBITAL_DATA_STORE = {
  name: 'orbitalData',
  schema: ORBITAL_DATA_SCHEMA,
  defaultValue: EMPTY_ORBITAL_DATA,
};
