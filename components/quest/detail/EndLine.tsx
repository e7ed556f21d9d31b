import { View } from 'react-native';
import { ActionButton, IconButton, themedStyles, Type, useIsCramped } from '@/components/ui';

interface EndLineProps {
  end: 'Start' | 'Destination';
  name: string;
  onNavigate?: () => void;
}

export function EndLine({ end, name, onNavigate }: EndLineProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <View style={styles.line}>
      <View style={styles.disc}>
        <Type variant="kicker" color="page" allowFontScaling={false} aria-hidden>
          {end === 'Start' ? 'A' : 'B'}
        </Type>
      </View>
      <View style={styles.words}>
        <Type variant="caption" color="inkSoft">
          {end}
        </Type>
        <Type variant="rowHead">{name}</Type>
      </View>
      {onNavigate && isCramped && (
        <IconButton icon="navigate-outline" label={`Navigate to ${name}`} onPress={onNavigate} />
      )}
      {onNavigate && !isCramped && (
        <ActionButton
          kind="outlined"
          size="small"
          icon="navigate-outline"
          label="Navigate"
          aria-label={`Navigate to ${name}`}
          onPress={onNavigate}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md + 1 },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
  words: { flex: 1 },
}));
