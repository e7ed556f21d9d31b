import { ActionButton, makeStyles, useUnits } from '@/components/ui';
import { formatDistance } from '@/lib/format/units';
import { distanceM, type LatLon } from '@/lib/geo/point';
import type { AccessPoint } from '@/lib/places/types';
import { InfoCard } from './InfoCard';
import type { Answer } from './useAnswer';

const KINDS = { trailhead: 'Trailhead', entrance: 'Entrance', parking: 'Parking' };

const WITHOUT_ACCESS = {
  waiting: {
    title: 'Looking for parking',
    message: 'Directions lead to a trailhead or parking if one is mapped.',
  },
  unavailable: { title: 'Parking could not be checked', message: 'Directions lead to the place itself.' },
  known: {
    title: 'No parking mapped',
    message: 'Directions lead to the place itself, which may be far from a road.',
  },
};

interface AccessCardProps {
  place: LatLon;
  access: Answer<AccessPoint | null>;
  onDriveToPlace: () => void;
}

export function AccessCard({ place, access, onDriveToPlace }: AccessCardProps) {
  const styles = useStyles();
  const units = useUnits();
  if (access.kind !== 'known' || !access.value)
    return <InfoCard icon="car-outline" {...WITHOUT_ACCESS[access.kind]} />;
  const { name, kind } = access.value;
  return (
    <InfoCard
      icon="car-outline"
      title={`Directions lead to ${name ?? `the ${kind}`}`}
      message={`${KINDS[kind]} · ${formatDistance(distanceM(place, access.value), units)} from the place`}
    >
      <ActionButton
        kind="plain"
        size="small"
        label="Drive to the place itself"
        onPress={onDriveToPlace}
        style={styles.instead}
      />
    </InfoCard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  instead: { marginLeft: -space.md, marginBottom: -space.sm },
}));
