import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { scaled } from '../theme/index.js';
import { buildTheme } from '../theme/buildTheme.js';

/** A tiny board in the colours of the palette `name`. */
export const ThemeSwatch = memo(function ThemeSwatch({ name, size = 52 }) {
  const { colors, board } = buildTheme(name);
  return (
    <Svg aria-hidden width={scaled(size)} height={scaled(size)} viewBox="0 0 52 52">
      <Rect x={0.5} y={0.5} width={51} height={51} rx={10} fill={colors.page} stroke={colors.border} />
      <Rect x={8} y={8} width={36} height={36} fill={board.paper} />
      <Rect x={32} y={8} width={12} height={12} fill={board.shade} />
      <Path d="M20 8v36M32 8v36M8 20h36M8 32h36" stroke={board.gridLine} />
      <Rect x={8} y={8} width={36} height={36} fill="none" stroke={board.ink} strokeWidth={1.5} />
      <Path
        d="M14 14v24h24V26"
        fill="none"
        stroke={board.pen}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={26} cy={26} r={3} fill={board.ink} />
    </Svg>
  );
});
