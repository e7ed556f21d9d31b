import { StyleSheet, View } from 'react-native';

import type { FailureKind } from '@/lib/places/failure';
import { Notice, type NoticeProps } from './Notice';
import { Type } from './Type';
import { usePauseSeconds, type Pause } from './usePause';

const NO_CONNECTION = 'No connection — try again';

const WORDING: Record<FailureKind, Pick<NoticeProps, 'kind' | 'title' | 'message'>> = {
  offline: { kind: 'offline', title: NO_CONNECTION, message: 'The map service could not be reached.' },
  busy: { kind: 'offline', title: NO_CONNECTION, message: 'The map service is busy. Give it a moment.' },
  tooHeavy: {
    kind: 'offline',
    title: NO_CONNECTION,
    message: 'The search was too large to finish. A smaller range may work.',
  },
  refused: { kind: 'offline', title: NO_CONNECTION, message: 'The map service turned the request down.' },
  noServer: {
    kind: 'empty',
    title: 'This needs a map server',
    message: 'Set one up under Map data in Settings.',
  },
  noRoute: {
    kind: 'empty',
    title: 'No driving route',
    message: 'No road joins these places. Try a nearby town.',
  },
  routeTooLong: {
    kind: 'empty',
    title: 'This drive is too long to plan',
    message: 'Split it into shorter Quests.',
  },
};

interface FailureNoticeProps extends Pause {
  kind: FailureKind;
  onRetry?: () => void;
  compact?: boolean;
  /** Replaces the usual explanation. */
  message?: string;
}

/** Says how long a pause lasts, and nothing while there is none. A timer, so that it is not read out each second. */
export function PauseNotice(pause: Pause) {
  const seconds = usePauseSeconds(pause);
  if (seconds === 0) return null;
  return (
    <View role="timer" style={styles.pause}>
      <Type variant="caption" color="inkSoft">
        {pause.until ? `Trying again in ${seconds} s` : `The map service can be asked again in ${seconds} s`}
      </Type>
    </View>
  );
}

export function FailureNotice({ kind, onRetry, compact, message, ...pause }: FailureNoticeProps) {
  const wording = WORDING[kind];
  const retry =
    onRetry && wording.kind === 'offline' ? { label: 'Retry', onPress: () => onRetry() } : undefined;
  return (
    <View>
      <Notice {...wording} message={message ?? wording.message} action={retry} compact={compact} />
      <PauseNotice {...pause} />
    </View>
  );
}

const styles = StyleSheet.create({ pause: { alignItems: 'center', padding: 8 } });
