import { View, type StyleProp, type ViewStyle } from 'react-native';

import { joinWithCommas } from '@/lib/format/text';
import { AfterFirstPaint } from './AfterPaint';
import { Choice } from './Choice';
import { themedStyles } from './theme';
import { Type } from './Type';

interface SegmentOption<T> {
  value: T;
  label: string;
  /** A small second line, which `spokenDetail` says in full. */
  detail?: string;
  spokenDetail?: string;
}

interface SegmentPickerProps<T> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly SegmentOption<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Leaves the track empty for its first frame, so that the rows beneath it come sooner. */
  isLate?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentPicker<T>({ label, options, value, onChange, isLate, style }: SegmentPickerProps<T>) {
  const styles = useStyles();
  const segments = options.map((option) => (
    <Segment key={option.label} {...option} isChosen={option.value === value} onChoose={onChange} />
  ));
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {isLate ? (
        <AfterFirstPaint meanwhile={<View style={styles.room} />}>{segments}</AfterFirstPaint>
      ) : (
        segments
      )}
    </View>
  );
}

interface SegmentProps<T> extends SegmentOption<T> {
  isChosen: boolean;
  onChoose: (value: T) => void;
}

function Segment<T>({ value, label, detail, spokenDetail, isChosen, onChoose }: SegmentProps<T>) {
  const styles = useStyles();
  const ink = isChosen ? 'clayInk' : 'inkSoft';
  return (
    <Choice
      label={joinWithCommas(label, spokenDetail ?? detail)}
      isChosen={isChosen}
      onPress={() => !isChosen && onChoose(value)}
      style={styles.segment}
    >
      <Type variant="asideBold" color={ink} style={styles.label}>
        {label}
      </Type>
      {detail !== undefined && (
        <Type variant="tag" color={ink} style={styles.detail}>
          {detail}
        </Type>
      )}
    </Choice>
  );
}

const useStyles = themedStyles(({ space, radius, size, surface }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.button,
    ...surface.card,
  },
  room: { height: size.target },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.button - 1,
  },
  label: { textAlign: 'center' },
  detail: { textAlign: 'center', fontWeight: '500' },
}));
