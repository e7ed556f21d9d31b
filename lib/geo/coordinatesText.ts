import { wrapLon, type LatLon } from './point';

/** `toFixed` never uses the locale's comma, nor an exponent at these sizes. */
const printed = (degrees: number) => degrees.toFixed(6);

export const latLonText = ({ lat, lon }: LatLon) => `${printed(lat)},${printed(wrapLon(lon))}`;
export const lonLatText = ({ lat, lon }: LatLon) => `${printed(wrapLon(lon))},${printed(lat)}`;
