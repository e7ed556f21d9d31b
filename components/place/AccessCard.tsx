import { ActionButton, themedStyles, useUnits } from '@/components/ui';
import { formatDistance } from '@/lib/format/units';
import { distanceM, type LatLon } from '@/lib/geo/point';
import type { AccessPoint } from '@/lib/places/types';
import type { TargetChoice } from '@/lib/quest/stopTarget';
import { InfoCard } from './InfoCard';
import type { ParkingLookup } from '@/lib/places/parking';

const THE_PLACE = 'the place itself';
const KINDS = {
  trailhead: 'Trailhead',
  entrance: 'Entrance',
  parking: 'Parking',
  'visitor-centre': 'Visitor center',
};

const WITHOUT_ACCESS = {
  finding: {
    title: 'Looking for parking',
    message: 'Directions lead to a trailhead or parking if one is mapped.',
  },
  noServer: { title: 'Directions lead to the place itself', message: 'Look for parking as you arrive.' },
  failed: { title: 'Parking could not be checked', message: 'Directions lead to the place itself.' },
  known: {
    title: 'No parking mapped',
    message: 'Directions lead to the place itself, which may be far from a road.',
  },
};

interface AccessCardProps {
  place: LatLon;
  lookup: ParkingLookup | undefined;
  /** The parking that a stop's Navigate passes over. */
  declined: AccessPoint | undefined;
  onChoose: (target: TargetChoice, parking: AccessPoint) => void;
}

export function AccessCard({ place, lookup, declined, onChoose }: AccessCardProps) {
  const styles = useStyles();
  const units = useUnits();
  const parking = declined ?? (lookup?.status === 'known' ? lookup.access : null);
  if (!parking) return <InfoCard icon="car-outline" {...WITHOUT_ACCESS[lookup?.status ?? 'finding']} />;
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
