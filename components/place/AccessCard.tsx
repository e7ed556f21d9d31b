import { ActionButton, themedStyles, useUnits } from '@/components/ui';
import { formatDistance } from '@/lib/format/units';
import { distanceM, type LatLon } from '@/lib/geo/point';
import type { AccessPoint } from '@/lib/places/types';
import type { Target } from '@/lib/quest/stopTarget';
import { InfoCard } from './InfoCard';
import type { Answer } from './useAnswer';

const THE_PLACE = 'the place itself';
const KINDS = {
  trailhead: 'Trailhead',
  entrance: 'Entrance',
  parking: 'Parking',
  'visitor-centre': 'Visitor center',
};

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
  /** The parking that a stop's Navigate passes over. */
  declined: AccessPoint | undefined;
  onChoose: (target: Target, parking: AccessPoint) => void;
}

export function AccessCard({ place, access, declined, onChoose }: AccessCardProps) {
  const styles = useStyles();
  const units = useUnits();
  const parking = declined ?? (access.kind === 'known' ? access.value : null);
  if (!parking) return <InfoCard icon="car-outline" {...WITHOUT_ACCESS[access.kind]} />;
  const name = parking.name ?? `the ${parking.kind}`;
  const gap = formatDistance(distanceM(place, parking), units);
  const [chosen, other] = declined ? [THE_PLACE, name] : [name, THE_PLACE];
  return (
    <InfoCard
      icon="car-outline"
      title={`Directions lead to ${chosen}`}
      message={declined ? 'It may be far from a road.' : `${KINDS[parking.kind]} · ${gap} from the place`}
    >
      <ActionButton
        kind="plain"
        size="small"
        label={`Drive to ${other}`}
        onPress={() => onChoose(declined ? 'access' : 'place', parking)}
        style={styles.instead}
      />
    </InfoCard>
  );
}

const useStyles = themedStyles(({ space }) => ({
  instead: { marginLeft: -space.md, marginBottom: -space.sm },
}));
