import { useState } from 'react';
import { View } from 'react-native';

import { joinWithCommas } from '@/lib/format/text';
import { Choice, RadioMark } from './Choice';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { Pill } from './Pill';
import { themedStyles } from './theme';
import { Type } from './Type';

interface MenuPillProps<T> {
  title: string;
  label: string;
  /** Stands in for the chevron, and with an empty label for the words too. */
  icon?: IconName;
  isNarrowing?: boolean;
  options: readonly { value: T; label: string; detail?: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A pill that opens a short list to choose one thing from. */
export function MenuPill<T>({ title, label, icon, isNarrowing, options, value, onChange }: MenuPillProps<T>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const choose = (next: T) => {
    setIsOpen(false);
    if (next !== value) onChange(next);
  };
  return (
    <>
      <Pill
        kind={icon ? 'action' : 'menu'}
        icon={icon}
        label={label}
        aria-label={`${title}: ${options.find((option) => option.value === value)?.label ?? label}`}
        selected={isNarrowing}
        onPress={() => setIsOpen(true)}
      />
      <Dialog visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => {
            const isChosen = option.value === value;
            return (
              <Choice
                key={option.label}
                label={joinWithCommas(option.label, option.detail)}
                isChosen={isChosen}
                onPress={() => choose(option.value)}
                style={styles.option}
              >
                <RadioMark isChosen={isChosen} />
                <View style={styles.words}>
                  <Type variant="proseBold" color={isChosen ? 'clayInk' : 'ink'}>
                    {option.label}
                  </Type>
                  {option.detail ? (
                    <Type variant="aside" color="inkSoft">
                      {option.detail}
                    </Type>
                  ) : null}
                </View>
              </Choice>
            );
          })}
        </View>
      </Dialog>
    </>
  );
}

const useStyles = themedStyles(({ space, radius, size }) => ({
  option: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
}));
