import { memo } from 'react';

import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { OutingRow } from '@/components/placeList/OutingRow';
import { ActionButton, themedStyles, useUnits } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import { formatAhead } from '@/lib/format/drive';
import { formatMarker, formatOffRoute } from '@/lib/format/route';
import { countOf, joinFacts } from '@/lib/format/text';

import { AddStopButton } from '../AddStopButton';

interface DiscoveryRowProps {
  place: Discovery;
  questId: string;
  routeDistanceM: number;
  hereM: number | undefined;
  isSelected: boolean;
  onUnfold: (id: string) => void;
}

export const DiscoveryRow = memo(function DiscoveryRow(props: DiscoveryRowProps) {
  const { place, questId, routeDistanceM, hereM, isSelected, onUnfold } = props;
  const styles = useStyles();
  const units = useUnits();
  const along = `${formatMarker(place.alongRouteM, routeDistanceM, units)} along route`;
  const folded = place.foldedCount && countOf(place.foldedCount, 'more place');
  return (
    <OutingRow
      place={place}
      travel="detour"
      ahead={hereM === undefined ? undefined : formatAhead(place.alongRouteM - hereM, units)}
      where={joinFacts(formatOffRoute(place.offRouteM, units), along)}
      selected={isSelected}
      onPress={() => openPlaceDetail({ place, questId })}
      action={<AddStopButton compact questId={questId} place={place} />}
      footer={
        folded ? (
          <ActionButton
            kind="plain"
            size="small"
            label={`${folded} here`}
            aria-label={`Show ${folded} here: ${place.name}`}
            onPress={() => onUnfold(place.id)}
            style={styles.unfold}
          />
        ) : null
      }
    />
  );
});

const useStyles = themedStyles(() => ({ unfold: { alignSelf: 'flex-start', marginLeft: 36 } }));
