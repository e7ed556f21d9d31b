import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RouteOutline, useTokens } from '@/components/ui';
import { decodePath } from '@/lib/geo/polyline';
import type { GreatDrive } from '@/lib/planner/greatDrives';

const HEIGHT = 88;

/** A sky and two skylines, far then near, on a 160 by 96 canvas. The same in light and dark. */
const SCENES: Record<GreatDrive['terrain'], { sky: string; skylines: string[] }> = {
  peaks: {
    sky: '#56688C',
    skylines: [
      'M0 62L18 44L29 53L52 26L70 48L80 41L100 60L126 32L142 49L160 40',
      'M0 76L22 64L46 78L78 60L108 80L134 66L160 78',
    ],
  },
  mesas: {
    sky: '#B9623A',
    skylines: [
      'M0 66L10 56L12 38H40L43 56L56 68H92L102 58L103 40H108L109 52H113L115 34H142L145 56L160 66',
      'M0 80H30L38 74H70L78 83H124L132 77H160',
    ],
  },
  hills: {
    sky: '#4A7A62',
    skylines: ['M0 56Q24 36 52 50T104 48T160 50', 'M0 68Q30 84 66 70T120 68T160 74'],
  },
  sea: {
    sky: '#2E7D96',
    skylines: ['M0 58Q13 52 27 58T53 58T80 58T107 58T133 58T160 58', 'M0 76Q20 84 40 76T80 76T120 76T160 76'],
  },
};

/** The drive's outline over a hint of its country. */
export function DrivePicture({ drive, width }: { drive: GreatDrive; width: number }) {
  const { colors } = useTokens();
  const { sky, skylines } = SCENES[drive.terrain];
  const lines = useMemo(() => [decodePath(drive.outline)], [drive]);
  return (
    <View style={{ height: HEIGHT, backgroundColor: sky }}>
      <Svg width={width} height={HEIGHT} viewBox="0 0 160 96" preserveAspectRatio="none" aria-hidden>
        {skylines.map((skyline) => (
          <Path key={skyline} d={`${skyline}V96H0Z`} fill="#000000" fillOpacity={0.17} />
        ))}
      </Svg>
      <View style={StyleSheet.absoluteFill}>
        <RouteOutline lines={lines} width={width} height={HEIGHT} stroke={colors.onClay} hasEnds />
      </View>
    </View>
  );
}
