import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/src/components/useMeasuredSize';
import type { ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

import type { ChartPoint } from './chartData';

const STROKE_WIDTH = 2.5;

type Props = { points: ChartPoint[]; size: Size; color: ColorToken };

export function AreaChart({ points, size: { width, height }, color }: Props): ReactElement {
  const colors = useColors();
  const coordinates = points.map(({ x, y }) => {
    const top = STROKE_WIDTH / 2 + (1 - y) * (height - STROKE_WIDTH);
    return `${(x * width).toFixed(1)} ${top.toFixed(1)}`;
  });
  const line = `M${coordinates.join('L')}`;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={`${line}V${height}H0Z`} fill={colors[color]} fillOpacity={0.2} />
      <Path
        d={line}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
