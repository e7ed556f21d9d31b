import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { joinWithCommas } from '@/lib/format/text';
import type { ColorName } from '@/lib/theme';
import { RowWords } from './RowWords';
import { useIsCramped } from './textScale';
import { themedStyles } from './theme';
import { Type } from './Type';
import { useSingleTap } from './useSingleTap';

interface ListLineProps extends Omit<PressableProps, 'style' | 'children'> {
  tile: ReactNode;
  title: string;
  titleColor?: ColorName;
  detail?: string;
  value?: string;
  /** A control or a mark at the right. */
  children?: ReactNode;
}

/** A row parted from the next by a hairline. With `onPress` it is a button, read aloud as one sentence. */
export function ListLine({ tile, title, titleColor, detail, value, children, ...button }: ListLineProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const press = useSingleTap(button.onPress);
  const content = (
    <>
      {tile}
      <RowWords
        title={title}
        titleColor={titleColor}
        detail={detail}
        figure={isCramped ? value : undefined}
      />
      {value && !isCramped ? (
        <Type variant="asideBold" color="inkSoft">
          {value}
        </Type>
      ) : null}
      {children}
    </>
  );
  if (!button.onPress) return <View style={[styles.line, styles.wrapping]}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={joinWithCommas(title, detail, value)}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
      {...button}
      onPress={press}
    >
      {content}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  line: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.rule,
    backgroundColor: colors.page,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  pressed: { backgroundColor: colors.cardPressed },
}));
