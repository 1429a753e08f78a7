export const LONDON = { lat: 51.5, lon: -0.1, elevationM: 0 };
export const LUXOR = { lat: 25.7, lon: 32.6, elevationM: 0 };
export const SYDNEY = { lat: -33.9, lon: 151.2, elevationM: 0 };
export const TROMSO = { lat: 69.6, lon: 19, elevationM: 0 };
