import { Pressable } from 'react-native';
import { haptics } from '@/lib/device/haptics';
import { withCommas } from '@/lib/format/text';
import type { Category } from '@/lib/places/types';
import { CategoryIcon } from './CategoryIcon';
import { Icon, type IconName } from './Icon';
import { themedStyles } from './theme';
import { Type } from './Type';
import { useSingleTap } from './useSingleTap';

interface PillProps {
  label: string;
  onPress: () => void;
  /** A toggle shows a tick when selected; a menu shows a chevron and opens a list. */
  kind?: 'toggle' | 'menu' | 'action';
  selected?: boolean;
  icon?: IconName;
  /** Shows this category's icon in place of `icon`. */
  category?: Category;
  count?: number;
  'aria-label'?: string;
}

export function Pill({
  label,
  onPress,
  kind = 'toggle',
  selected = false,
  icon,
  category,
  count,
  'aria-label': spokenLabel,
}: PillProps) {
  const styles = useStyles();
  const isToggle = kind === 'toggle';
  const ink = selected ? 'clayInk' : 'inkSoft';
  const leadingIcon = isToggle && selected ? 'checkmark' : icon;
  const press = useSingleTap(() => {
    if (isToggle) haptics.tick();
    onPress();
  });
  return (
    <Pressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? selected : undefined}
      aria-label={spokenLabel ?? (count === undefined ? label : `${label}, ${count}`)}
      onPress={press}
      style={({ pressed }) => [styles.pill, selected && styles.selected, pressed && styles.pressed]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={label ? 16 : 18} color={ink} />}
      {!leadingIcon && category && <CategoryIcon category={category} size={16} color={ink} />}
      {label !== '' && (
        <Type variant="asideBold" color={ink} style={styles.label}>
          {label}
        </Type>
      )}
      {count !== undefined && (
        <Type variant="aside" color={ink}>
          {withCommas(count)}
        </Type>
      )}
      {kind === 'menu' && <Icon name="chevron-down" size={16} color={ink} />}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space, size, surface }) => ({
  pill: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.target / 2,
    ...surface.card,
  },
  selected: { borderColor: colors.clayInk, backgroundColor: colors.clayWash },
  pressed: { backgroundColor: colors.cardPressed },
  label: { flexShrink: 1 },
}));
