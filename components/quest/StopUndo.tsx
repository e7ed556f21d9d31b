import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { ActionButton, BarText, IconButton, themedStyles, Type, useAnnouncement } from '@/components/ui';
import { selectQuest } from '@/lib/quest/quests';

/**
 * Offers to undo the Quest's latest removal or bulk change, and then the one before. It stays until it is
 * answered, since someone on the road may not look back for a while.
 */
export function StopUndo({ questId }: { questId: string }) {
  const { quests } = useApp();
  const step = useStore(quests.store, (state) => {
    const latest = state.undoSteps.at(-1);
    return latest?.questId === questId && selectQuest(questId)(state)?.status !== 'completed' && latest;
  });
  return (
    step && (
      <UndoToast
        message={step.message}
        onUndo={() => void quests.undo(questId)}
        onDismiss={quests.dismissUndo}
      />
    )
  );
}

interface UndoToastProps {
  message: string;
  onUndo: () => void;
  onDismiss: () => void;
}

function UndoToast({ message, onUndo, onDismiss }: UndoToastProps) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <BarText>
        <Type variant="aside" numberOfLines={2} style={styles.message}>
          {message}
        </Type>
        <ActionButton kind="plain" size="small" label="Undo" onPress={onUndo} />
        <IconButton kind="plain" icon="close" label="Dismiss" onPress={onDismiss} />
      </BarText>
    </View>
  );
}

const useStyles = themedStyles(({ space, radius, size, surface }) => ({
  toast: {
    width: '100%',
    maxWidth: size.content,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.button,
    ...surface.toast,
  },
  message: { flex: 1 },
}));
