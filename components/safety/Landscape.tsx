import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTokens } from '@/components/ui';

const DAY = {
  glow: '#F3D9C2',
  sun: '#E9A26B',
  far: '#D9B9A5',
  snow: '#FBF4EC',
  cliff: '#AD5A33',
  shade: '#8A4527',
  water: '#DCEBEE',
  hill: '#6C7A66',
  near: '#3F4F43',
  pine: '#222D26',
  road: '#F5E9E2',
};
const DUSK: typeof DAY = {
  glow: '#4A2B20',
  sun: '#F0D9BE',
  far: '#4B3A36',
  snow: '#8F7C74',
  cliff: '#7C4127',
  shade: '#5A2E1C',
  water: '#9DB9C0',
  hill: '#2F3B32',
  near: '#1E2821',
  pine: '#0C110E',
  road: '#B9A79B',
};

const PINE = 'M0-44 9-26H5L14-11H8L18 4H2V12H-2V4H-18L-8-11H-14L-5-26H-9Z';
const PINES = [
  [28, 372, 1.5],
  [66, 388, 1.1],
  [132, 306, 0.5],
  [150, 311, 0.4],
  [330, 352, 0.9],
  [362, 372, 1.4],
];

/** A road winding past a waterfall towards the mountains. It fills its parent. */
export function Landscape() {
  const { scheme, colors } = useTokens();
  const paint = scheme === 'dark' ? DUSK : DAY;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 420"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.page} />
          <Stop offset="0.55" stopColor={paint.glow} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={420} fill="url(#sky)" />
      <Circle cx={296} cy={136} r={38} fill={paint.sun} />
      <Path d="M0 214 58 158 96 186 190 96 252 168 282 146 340 200 390 170V420H0Z" fill={paint.far} />
      <Path d="M190 96 222 133 204 127 192 143 178 126 154 130Z" fill={paint.snow} />
      <Path d="M390 226 338 222 322 244 292 248 270 292 390 320Z" fill={paint.cliff} />
      <Path d="M0 196 44 190 108 198 122 232 146 242 176 310 0 330Z" fill={paint.cliff} />
      <Path
        d="M108 198 122 232 146 242 176 310 112 316 100 250ZM338 222 322 244 292 248 270 292 330 304Z"
        fill={paint.shade}
      />
      <Path d="M54 191 72 193Q74 260 82 316H48Q55 260 54 191Z" fill={paint.water} />
      <Path d="M0 304Q80 316 160 292T390 290V420H0Z" fill={paint.hill} />
      <Path d="M22 312Q64 302 108 309 96 324 62 324T22 312Z" fill={paint.water} />
      <Path d="M0 356Q90 332 200 356T390 338V420H0Z" fill={paint.near} />
      <Path
        d="M236 279C196 296 204 306 232 320 266 338 190 362 116 420H226C262 380 318 340 256 315 222 302 214 296 242 279Z"
        fill={paint.road}
      />
      <Path
        d="M232 311C306 338 226 368 172 420"
        fill="none"
        stroke={paint.cliff}
        strokeWidth={2}
        strokeDasharray="9 8"
      />
      {PINES.map(([x, y, scale]) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Path d={PINE} fill={paint.pine} />
        </G>
      ))}
    </Svg>
  );
}
