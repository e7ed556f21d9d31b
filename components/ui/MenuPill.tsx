import { useState } from 'react';
import { View } from 'react-native';

import { joinWithCommas } from '@/lib/format/text';
import { AfterFirstPaint } from './AfterPaint';
import { Choice, RadioMark } from './Choice';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { Pill } from './Pill';
import { themedStyles } from './theme';
import { Type } from './Type';
import { useStableCallback } from './useStableCallback';

/** The rest follow a frame later, while the menu is still fading in. */
const FIRST_OPTIONS = 6;

interface MenuOption<T> {
  value: T;
  label: string;
  detail?: string;
}

interface MenuPillProps<T> {
  title: string;
  label: string;
  /** Stands in for the chevron, and with an empty label for the words too. */
  icon?: IconName;
  isNarrowing?: boolean;
  options: readonly MenuOption<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A pill that opens a short list to choose one thing from. */
export function MenuPill<T>({ title, label, icon, isNarrowing, options, value, onChange }: MenuPillProps<T>) {
  const [isOpen, setIsOpen] = useState(false);
  const choose = useStableCallback((next: T, wasChosen: boolean) => {
    setIsOpen(false);
    if (!wasChosen) onChange(next);
  });
  const renderOption = (option: MenuOption<T>) => (
    <Option key={option.label} {...option} isChosen={option.value === value} onChoose={choose} />
  );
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
          {options.slice(0, FIRST_OPTIONS).map(renderOption)}
          <AfterFirstPaint>{options.slice(FIRST_OPTIONS).map(renderOption)}</AfterFirstPaint>
        </View>
      </Dialog>
    </>
  );
}

interface OptionProps<T> extends MenuOption<T> {
  isChosen: boolean;
  onChoose: (value: T, wasChosen: boolean) => void;
}

/** Takes plain values, so that a choice draws only the two options that it changes. */
function Option<T>({ value, label, detail, isChosen, onChoose }: OptionProps<T>) {
  const styles = useStyles();
  return (
    <Choice
      label={joinWithCommas(label, detail)}
      isChosen={isChosen}
      onPress={() => onChoose(value, isChosen)}
      style={styles.option}
    >
      <RadioMark isChosen={isChosen} />
      <View style={styles.words}>
        <Type variant="proseBold" color={isChosen ? 'clayInk' : 'ink'}>
          {label}
        </Type>
        {detail ? (
          <Type variant="aside" color="inkSoft">
            {detail}
          </Type>
        ) : null}
      </View>
    </Choice>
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
