import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Dialog, Icon, makeStyles, Pill, Type } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';

interface MenuPillProps<T> {
  title: string;
  label: string;
  isNarrowing?: boolean;
  options: readonly { value: T; label: string; detail?: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A pill that opens a short list to choose one thing from. */
export function MenuPill<T>({ title, label, isNarrowing, options, value, onChange }: MenuPillProps<T>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const choose = (next: T) => {
    haptics.tick();
    setIsOpen(false);
    if (next !== value) onChange(next);
  };
  return (
    <>
      <Pill
        kind="menu"
        label={label}
        aria-label={`${title}: ${label}`}
        selected={isNarrowing}
        onPress={() => setIsOpen(true)}
      />
      <Dialog visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => {
            const isChosen = option.value === value;
            return (
              <Pressable
                key={option.label}
                role="radio"
                aria-checked={isChosen}
                aria-label={[option.label, option.detail].filter(Boolean).join(', ')}
                onPress={() => choose(option.value)}
                style={({ pressed }) => [styles.option, isChosen && styles.chosen, pressed && styles.pressed]}
              >
                <Icon
                  name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                  color={isChosen ? 'clayInk' : 'inkSoft'}
                />
                <Type variant="proseBold" color={isChosen ? 'clayInk' : 'ink'} style={styles.label}>
                  {option.label}
                </Type>
                <Type variant="aside" color="inkSoft">
                  {option.detail}
                </Type>
              </Pressable>
            );
          })}
        </View>
      </Dialog>
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  option: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: colors.clayWash },
  pressed: { backgroundColor: colors.cardPressed },
  label: { flex: 1 },
}));
