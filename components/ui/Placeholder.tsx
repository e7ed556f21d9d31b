import { View } from 'react-native';
import { themedStyles } from './theme';

interface PlaceholderProps {
  /** What is loading, for screen readers. */
  label?: string;
  rows?: number;
  height?: number;
}

export function Placeholder({ label = 'Loading', rows = 3, height = 84 }: PlaceholderProps) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.stack}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  stack: { gap: space.sm },
  block: { borderRadius: radius.card, backgroundColor: colors.placeholder },
}));
