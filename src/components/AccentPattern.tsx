import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

const DOT_PITCH = 13;
const ACCENTED_RADIUS = 6;
const NORMAL_RADIUS = 3.5;

type Props = { pattern: boolean[]; maxWidth: number; color?: ColorToken };

/** A miniature of the bar, with a larger dot on each accented beat. */
export function AccentPattern({ pattern, maxWidth, color = 'text' }: Props): ReactElement {
  const colors = useColors();
  const width = pattern.length * DOT_PITCH;
  return (
    <Svg
      aria-hidden
      width={Math.min(width, maxWidth)}
      height={DOT_PITCH}
      viewBox={`0 0 ${width} ${DOT_PITCH}`}
    >
      {pattern.map((isAccented, index) => (
        <Circle
          key={index}
          cx={(index + 0.5) * DOT_PITCH}
          cy={DOT_PITCH / 2}
          r={isAccented ? ACCENTED_RADIUS : NORMAL_RADIUS}
          fill={colors[color]}
          opacity={isAccented ? 1 : 0.55}
        />
      ))}
    </Svg>
  );
}
