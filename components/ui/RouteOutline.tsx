import { useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { Position } from '@/lib/geo/point';
import { endsOf, outlinePath } from './outlinePath';
import { useTokens } from './theme';

interface RouteOutlineProps {
  lines: readonly (readonly Position[])[];
  width: number;
  height?: number;
  stroke?: string;
  strokeWidth?: number;
  /** Puts a dot at each end. */
  hasEnds?: boolean;
}

export function RouteOutline({
  lines,
  width,
  height = width,
  stroke,
  strokeWidth = 2.5,
  hasEnds = false,
}: RouteOutlineProps) {
  const { colors } = useTokens();
  const dotWidth = hasEnds ? strokeWidth * 3.2 : 0;
  const margin = 7 + Math.max(strokeWidth, dotWidth);
  const path = useMemo(() => outlinePath(lines, width, height, margin), [lines, width, height, margin]);
  return (
    <Svg width={width} height={height} aria-hidden>
      <G fill="none" stroke={stroke ?? colors.clayInk} strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} strokeWidth={strokeWidth} />
        {hasEnds && <Path d={endsOf(path)} strokeWidth={dotWidth} />}
      </G>
    </Svg>
  );
}
