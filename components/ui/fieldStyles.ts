import { TYPE_STYLES } from '@/lib/theme';
import { themedStyles } from './theme';

export const useFieldStyles = themedStyles(({ colors, space, radius, size, shadow }) => ({
  group: { gap: space.xs },
  frame: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.ruleBold,
    backgroundColor: colors.card,
  },
  floating: { backgroundColor: colors.floating, boxShadow: shadow.mapButton },
  focused: {
    borderColor: colors.clayInk,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.clayInk,
  },
  invalid: { borderColor: colors.alarmRule, outlineColor: colors.alarmRule },
  // The frame draws the focus ring, so the browser's own is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    fontSize: TYPE_STYLES.prose.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
  spinner: { width: size.target },
}));
