import { View } from 'react-native';
import { ActionButton, Icon, makeStyles, Type } from '@/components/ui';

interface EndLineProps {
  end: 'Start' | 'Destination';
  name: string;
  onNavigate?: () => void;
}

export function EndLine({ end, name, onNavigate }: EndLineProps) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.disc}>
        <Icon name={end === 'Start' ? 'car' : 'flag'} size={14} color="page" />
      </View>
      <View style={styles.words}>
        <Type variant="caption" color="inkSoft">
          {end}
        </Type>
        <Type variant="rowHead">{name}</Type>
      </View>
      {onNavigate && (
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

const useStyles = makeStyles(({ colors, space, radius }) => ({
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
