import { router } from 'expo-router';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { Tappable, themedStyles, Type, useUnits } from '@/components/ui';
import { joinFacts } from '@/lib/format/text';
import { formatWholeDistance } from '@/lib/format/units';
import { GREAT_DRIVES, type GreatDrive } from '@/lib/planner/greatDrives';

import { DrivePicture } from './DrivePicture';

/** Leaves the next card showing at the edge of common phones. */
const CARD_WIDTH = 164;
const WIDEST_SCALE = 1.5;

export function GreatDrives() {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.cards}
    >
      {GREAT_DRIVES.map((drive) => (
        <DriveCard key={drive.title} drive={drive} />
      ))}
    </ScrollView>
  );
}

function DriveCard({ drive }: { drive: GreatDrive }) {
  const styles = useStyles();
  const { planner } = useApp();
  const { title, region } = drive;
  const width = CARD_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), WIDEST_SCALE);
  const facts = joinFacts(formatWholeDistance(drive.distanceM, useUnits()), region);
  const press = () => {
    planner.fill(drive);
    router.navigate('/routes');
  };
  return (
    <Tappable aria-label={`${title}, ${facts}`} onPress={press} style={[styles.card, { width }]}>
      <DrivePicture drive={drive} width={width} />
      <View style={styles.words}>
        <Type variant="asideBold">{title}</Type>
        <Type variant="caption" color="inkSoft">
          {facts}
        </Type>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ space, radius, surface }) => ({
  rail: { flexGrow: 0, marginHorizontal: -space.lg },
  cards: { gap: space.sm, paddingHorizontal: space.lg },
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    ...surface.card,
  },
  words: { paddingHorizontal: 10, paddingVertical: space.sm },
}));
