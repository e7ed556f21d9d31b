import type { StyleProp, ViewStyle } from 'react-native';
import { RANGES, type RangeMiles } from '@/lib/discovery/types';
import { formatRange } from '@/lib/format/units';
import { SegmentPicker } from './SegmentPicker';
import { useUnits } from './useUnits';

interface RangePickerProps {
  value: RangeMiles;
  onChange: (rangeMiles: RangeMiles) => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function RangePicker({ label = 'Range', ...picker }: RangePickerProps) {
  const units = useUnits();
  const options = RANGES.map((value) => ({ value, label: formatRange(value, units) }));
  return <SegmentPicker label={label} options={options} {...picker} />;
}
