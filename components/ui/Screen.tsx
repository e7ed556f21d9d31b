import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { BarText } from './textScale';
import { themedStyles } from './theme';
import { Type } from './Type';

interface ScreenProps {
  title?: string;
  /** Shows a back button. A screen without one is a tab, whose bar already clears the home indicator. */
  back?: boolean;
  onBack?: () => void;
  /** Controls at the right of the title. */
  actions?: ReactNode;
  /** Pinned under the body and above the keyboard. */
  footer?: ReactNode;
  /** Turn off for a body that scrolls by itself; it then has no margins. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ title, back, onBack, actions, footer, scroll = true, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasBack = back ?? onBack !== undefined;
  const clearance = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBack ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.column, clearance]}>
        {(title !== undefined || hasBack) && (
          <View style={[styles.header, hasBack && styles.headerWithBack]}>
            {hasBack && (
              <IconButton icon="chevron-back" label="Back" kind="plain" onPress={onBack ?? goBack} />
            )}
            <BarText>
              <Type variant="screenHead" role="heading" numberOfLines={2} style={styles.fill}>
                {title}
              </Type>
              {actions}
            </BarText>
          </View>
        )}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <BarText>{footer}</BarText>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center' },
  fill: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  headerWithBack: { paddingLeft: space.xs, gap: space.xs },
  body: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
