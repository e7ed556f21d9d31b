import type { StyleProp, ViewStyle } from 'react-native';
import { RANGES, type RangeMiles } from '@/lib/discovery/types';
import { formatRange } from '@/lib/format/units';
import { MenuPill } from './MenuPill';
import { SegmentPicker } from './SegmentPicker';
import { useUnits } from './useUnits';

interface RangePickerProps {
  value: RangeMiles;
  onChange: (rangeMiles: RangeMiles) => void;
  label?: string;
  /** A pill that opens a list, for where three segments do not fit. */
  asMenu?: boolean;
  /** As for `SegmentPicker`. */
  isLate?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RangePicker({ label = 'Range', asMenu, isLate, style, ...picker }: RangePickerProps) {
  const units = useUnits();
  const options = RANGES.map((value) => ({ value, label: formatRange(value, units) }));
  if (asMenu)
    return <MenuPill title={label} label={formatRange(picker.value, units)} options={options} {...picker} />;
  return <SegmentPicker label={label} isLate={isLate} style={style} options={options} {...picker} />;
}
