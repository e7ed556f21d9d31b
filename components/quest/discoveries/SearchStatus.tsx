import { ActivityIndicator, View } from 'react-native';
import { IconButton, themedStyles, Type, useTokens } from '@/components/ui';
import type { SearchProgress } from '@/lib/discovery/types';

function phaseOf({ failure, chunksDone, chunksTotal }: SearchProgress): string {
  if (failure) return failure === 'offline' ? 'No connection, retrying' : 'Service busy, waiting';
  return chunksTotal > 0 ? `${chunksDone} of ${chunksTotal} stretches` : 'Highlights first';
}

export function SearchStatus({ progress, onCancel }: { progress: SearchProgress; onCancel: () => void }) {
  const styles = useStyles();
  const { colors } = useTokens();
  return (
    <View style={styles.card}>
      <ActivityIndicator size="small" color={colors.clayInk} aria-hidden />
      <View role="status" style={styles.words}>
        <Type variant="asideBold">Finding places</Type>
        <Type variant="caption" color="inkSoft">
          {phaseOf(progress)}
        </Type>
      </View>
      <IconButton kind="plain" icon="stop-circle-outline" label="Stop searching" onPress={onCancel} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, shadow }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.floating,
    boxShadow: shadow.mapButton,
  },
  words: { flexShrink: 1, paddingVertical: space.xs },
}));
