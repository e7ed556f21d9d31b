import { joinFacts } from './text';
import { formatDriveTime } from './time';
import { formatWholeDistance, type UnitSystem } from './units';

/** "231 mi · 3:52" */
export const formatDrive = (drive: { distanceM: number; durationS: number }, units: UnitSystem) =>
  joinFacts(formatWholeDistance(drive.distanceM, units), formatDriveTime(drive.durationS));
