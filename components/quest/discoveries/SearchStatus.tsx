import { ActivityIndicator, View } from 'react-native';
import { IconButton, themedStyles, Type, useTokens } from '@/components/ui';
import { usePauseSeconds } from '@/components/ui/usePause';
import type { SearchProgress } from '@/lib/discovery/types';

function titleOf({ failure, hasTimedOut }: SearchProgress): string {
  if (hasTimedOut) return 'No answer in 15 s';
  if (failure) return failure === 'offline' ? 'No connection' : 'Map service busy';
  return 'Finding places';
}

function phaseOf({ failure, chunksDone, chunksTotal }: SearchProgress, pauseS: number): string {
  if (failure) return pauseS > 0 ? `Trying again in ${pauseS} s` : 'Trying again';
  if (pauseS > 0) return `Going on in ${pauseS} s`;
  return chunksTotal > 0 ? `${chunksDone} of ${chunksTotal} stretches` : 'Highlights first';
}

export function SearchStatus({ progress, onCancel }: { progress: SearchProgress; onCancel: () => void }) {
  const styles = useStyles();
  const { colors } = useTokens();
  const pauseS = usePauseSeconds({ server: 'overpass', until: progress.pausedUntil });
  return (
    <View style={styles.card}>
      <ActivityIndicator size="small" color={colors.clayInk} aria-hidden />
      <View role={pauseS > 0 ? 'timer' : 'status'} style={styles.words}>
        <Type variant="asideBold">{titleOf(progress)}</Type>
        <Type variant="caption" color="inkSoft">
          {phaseOf(progress, pauseS)}
        </Type>
      </View>
      <IconButton kind="plain" icon="stop-circle-outline" label="Stop searching" onPress={onCancel} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, shadow }) => ({
  card: {
    maxWidth: '100%',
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
