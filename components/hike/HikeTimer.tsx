import { View } from 'react-native';

import { themedStyles, Type, useNow } from '@/components/ui';
import { formatElapsed } from '@/lib/format/time';
import type { Recording } from '@/lib/hike/recorder';
import { elapsedSeconds } from '@/lib/hike/spans';
import { hikeTime } from '@/lib/hike/timeline';
import { describeRecording } from '@/lib/hike/wording';

/** The only part that ticks, so that the map is not redrawn every second. */
export function HikeTimer({ recording }: { recording: Recording | null }) {
  const styles = useStyles();
  const phoneTime = useNow(recording?.hike.status === 'recording' ? 500 : null);
  const now = recording ? hikeTime(recording.hike.timeline, phoneTime) : phoneTime;

  const elapsed = formatElapsed(elapsedSeconds(recording?.hike.spans ?? [], now));
  const status = describeRecording(recording, now);
  return (
    <View style={styles.timer}>
      <Type variant="figure" role="timer" aria-label={`Elapsed time ${elapsed}`}>
        {elapsed}
      </Type>
      <Type
        variant="aside"
        color={status.isWeak ? 'cautionInk' : 'inkSoft'}
        aria-live="polite"
        style={styles.status}
      >
        {status.text}
      </Type>
    </View>
  );
}

const useStyles = themedStyles(() => ({ timer: { alignItems: 'center' }, status: { textAlign: 'center' } }));
