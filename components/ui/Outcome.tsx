import type { StyleProp, TextStyle } from 'react-native';

import { Type } from './Type';
import { useAnnouncement } from './useAnnouncement';

interface OutcomeProps {
  message: string;
  isFailure?: boolean;
  style?: StyleProp<TextStyle>;
}

/** One line on how an action ended, which a screen reader speaks when it appears. */
export function Outcome({ message, isFailure = false, style }: OutcomeProps) {
  useAnnouncement(message);
  return (
    <Type
      variant="asideBold"
      color={isFailure ? 'alarmInk' : 'ink'}
      role="alert"
      aria-live="polite"
      style={style}
    >
      {message}
    </Type>
  );
}
