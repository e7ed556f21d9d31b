import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Position } from '@/lib/geo/point';
import { outlinePath } from './outlinePath';
import { useTokens } from './theme';

interface RouteOutlineProps {
  lines: readonly (readonly Position[])[];
  width: number;
  height?: number;
  stroke?: string;
  strokeWidth?: number;
}

export function RouteOutline({ lines, width, height = width, stroke, strokeWidth = 2.5 }: RouteOutlineProps) {
  const { colors } = useTokens();
  const path = useMemo(
    () => outlinePath(lines, width, height, 7 + strokeWidth),
    [lines, width, height, strokeWidth],
  );
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={path}
        fill="none"
        stroke={stroke ?? colors.clayInk}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
