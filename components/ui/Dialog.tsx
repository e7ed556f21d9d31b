import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from './ActionButton';
import { IsInBar } from './textScale';
import { themedStyles } from './theme';
import { Type } from './Type';

interface DialogAction {
  label: string;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  action?: DialogAction;
  secondaryAction?: DialogAction;
  cancelLabel?: string;
  /** The cancel button, Android's back button and the Escape key. A stray tap outside loses nothing. */
  onClose: () => void;
  children?: ReactNode;
}

/** Costs nothing until it is first shown. It then stays, so that it can fade out. */
export function Dialog(props: DialogProps) {
  const [wasShown, setWasShown] = useState(false);
  if (props.visible && !wasShown) setWasShown(true);
  return wasShown && <DialogWindow {...props} />;
}

function DialogWindow({
  visible,
  title,
  message,
  action,
  secondaryAction,
  cancelLabel = 'Cancel',
  onClose,
  children,
}: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isStill ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      {/* A dialog scrolls, even when a bar opens it. */}
      <IsInBar value={false}>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.centre, { paddingTop: top, paddingBottom: bottom }]}
          >
            <View style={styles.card} onAccessibilityEscape={onClose}>
              <Type variant="trayHead" role="heading">
                {title}
              </Type>
              {message ? <Type color="inkSoft">{message}</Type> : null}
              {children}
              <View style={styles.buttons}>
                {action && <ActionButton {...action} kind={action.destructive ? 'alarm' : 'solid'} />}
                {secondaryAction && (
                  <ActionButton
                    {...secondaryAction}
                    kind={secondaryAction.destructive ? 'alarm' : 'outlined'}
                  />
                )}
                <ActionButton label={cancelLabel} kind="plain" onPress={onClose} />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </IsInBar>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    marginVertical: space.md,
    gap: space.md,
    padding: space.tray,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.cardLifted,
  },
  buttons: { gap: space.sm, marginTop: space.xs },
}));
