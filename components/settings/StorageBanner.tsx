import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { BarText, themedStyles, Notice } from '@/components/ui';

/** Sits under every screen while something could not be saved or opened, and covers none of it. */
export function StorageBanner() {
  const styles = useStyles();
  const { records } = useApp();
  const { bottom } = useSafeAreaInsets();
  const hasUnsaved = useStore(records.store, ({ unsavedKeys }) => unsavedKeys.length > 0);
  const hasUnreadable = useStore(records.store, ({ unreadableKeys }) => unreadableKeys.length > 0);
  if (!hasUnsaved && !hasUnreadable) return null;
  return (
    <View style={[styles.banner, { paddingBottom: Math.max(bottom, styles.banner.padding) }]}>
      <BarText>
        {hasUnsaved ? (
          <Notice
            compact
            kind="error"
            title="Your latest changes are not saved"
            message="Keep the app open, free up some space and retry."
            action={{ label: 'Retry', onPress: () => void records.retryUnsaved() }}
          />
        ) : (
          <Notice
            compact
            kind="caution"
            title="Some saved data could not be opened"
            message="It is kept on this device. Everything else works."
            action={{ label: 'OK', onPress: () => void records.dismissUnreadable() }}
          />
        )}
      </BarText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  banner: { padding: space.sm, backgroundColor: colors.page },
}));
