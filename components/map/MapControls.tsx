import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack, themedStyles } from '@/components/ui';

import { MapButton } from './MapButton';

/** Back and fit, over the top corners of a full-screen map. */
export function MapControls({ onBack = goBack, onFit }: { onBack?: () => void; onFit?: () => void }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.row, { top }]}>
      <MapButton icon="chevron-back" label="Back" onPress={onBack} />
      {onFit && <MapButton icon="scan-outline" label="Show the whole route" onPress={onFit} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    marginTop: space.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
