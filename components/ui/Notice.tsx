import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import type { IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { useIsCramped } from './textScale';
import { themedStyles } from './theme';
import { Type } from './Type';
import { useAnnouncement } from './useAnnouncement';

const LOOKS = {
  empty: { icon: 'map-outline', tone: 'clay' },
  offline: { icon: 'cloud-offline-outline', tone: 'clay' },
  locked: { icon: 'lock-closed-outline', tone: 'clay' },
  permission: { icon: 'navigate-outline', tone: 'caution' },
  caution: { icon: 'warning-outline', tone: 'caution' },
  error: { icon: 'alert-circle-outline', tone: 'alarm' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface NoticeProps {
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  title: string;
  message?: string;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
  /** A row, for above results that are still usable. */
  compact?: boolean;
}

export function Notice({
  kind = 'empty',
  icon,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
}: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(title);
  const look = LOOKS[kind];
  const size = compact ? 'small' : 'regular';
  const hasIcon = !useIsCramped() || !compact;
  const alignment = !compact && styles.centred;
  return (
    <View role="alert" aria-live="polite" style={compact ? styles.row : styles.block}>
      {hasIcon && <IconTile icon={icon ?? look.icon} tone={look.tone} size={compact ? 44 : 56} round />}
      <View style={compact ? styles.rowWords : styles.blockWords}>
        <Type variant={compact ? 'asideBold' : 'groupHead'} style={alignment}>
          {title}
        </Type>
        {message ? (
          <Type variant={compact ? 'caption' : 'aside'} color="inkSoft" style={alignment}>
            {message}
          </Type>
        ) : null}
      </View>
      {action && (
        <ActionButton
          {...action}
          kind={compact ? 'outlined' : 'solid'}
          size={size}
          style={!compact && styles.main}
        />
      )}
      {secondaryAction && <ActionButton {...secondaryAction} kind="plain" size={size} />}
    </View>
  );
}

const useStyles = themedStyles(({ space, radius, surface }) => ({
  block: { alignItems: 'center', gap: space.md, padding: space.xl },
  blockWords: { maxWidth: 360, gap: space.xs },
  main: { minWidth: 160, marginTop: space.xs },
  centred: { textAlign: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    ...surface.card,
  },
  rowWords: { flex: 1, minWidth: 120, gap: space.xxs },
}));
