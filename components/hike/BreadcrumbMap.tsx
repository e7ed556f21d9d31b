import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { MapButton } from '@/components/map/MapButton';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { themedStyles } from '@/components/ui';
import { toPosition, type LatLon, type Position } from '@/lib/geo/point';

interface BreadcrumbMapProps {
  lines: readonly (readonly Position[])[] | undefined;
  you: LatLon | null | undefined;
}

export function BreadcrumbMap({ lines, you }: BreadcrumbMapProps) {
  const styles = useStyles();
  const walked = useMemo(() => lines?.flat() ?? [], [lines]);
  const whole = useMemo(() => (walked.length === 0 && you ? [toPosition(you)] : walked), [walked, you]);
  // Once the user moves the map, it stops following the hike until asked to.
  const [held, setHeld] = useState<Position[] | null>(null);
  return (
    <View style={styles.map}>
      <OutdoorMap
        label="Map of your hike"
        topInset={0}
        track={lines}
        you={you}
        fitTo={held ?? whole}
        onUserPan={() => setHeld(held ?? whole)}
      />
      {held && (
        <View style={styles.follow}>
          <MapButton icon="locate-outline" label="Follow the hike" onPress={() => setHeld(null)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  map: { flex: 1, minHeight: 120, overflow: 'hidden' },
  follow: { position: 'absolute', top: space.md, right: space.md },
}));
