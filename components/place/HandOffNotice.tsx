import { View } from 'react-native';

import { ActionButton, BarText, IconButton, themedStyles, Type, useAnnouncement } from '@/components/ui';
import { isSteered } from '@/lib/directions/describeDrive';
import type { DriveRequest, QuestDrive } from '@/lib/directions/questDrive';

interface HandOffNoticeProps {
  message: string;
  drive: QuestDrive;
  pending: DriveRequest | undefined;
  onOpen: (request: DriveRequest) => void;
  onDismiss: () => void;
}

/** Waits for the return from the maps app, with the other way there and the next part of a long drive. */
export function HandOffNotice({ message, drive, pending, onOpen, onDismiss }: HandOffNoticeProps) {
  const styles = useStyles();
  useAnnouncement(message);
  const { request, rest } = drive;
  return (
    <View role="status" aria-label="Directions" style={styles.card}>
      <BarText>
        <View style={styles.top}>
          <Type variant="aside" style={styles.message}>
            {message}
          </Type>
          <IconButton kind="plain" icon="close" label="Dismiss" onPress={onDismiss} />
        </View>
        <View style={styles.buttons}>
          {rest && (
            <ActionButton
              kind="plain"
              size="small"
              label="Next part"
              busy={pending?.from === rest.from}
              onPress={() => onOpen({ ...request, ...rest })}
            />
          )}
          {isSteered(drive) && (
            <ActionButton
              kind="plain"
              size="small"
              label="Fastest way there"
              busy={pending?.isFastest}
              onPress={() => onOpen({ ...request, isFastest: true })}
            />
          )}
        </View>
      </BarText>
    </View>
  );
}

const useStyles = themedStyles(({ space, radius, size, surface }) => ({
  card: {
    width: '100%',
    maxWidth: size.content,
    padding: space.xs,
    borderRadius: radius.button,
    ...surface.toast,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  message: { flex: 1, paddingTop: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
}));
