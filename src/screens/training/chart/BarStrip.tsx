import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Size } from '@/src/components/useMeasuredSize';
import { getBeatCount } from '@/src/rhythm/signatures';
import { SUBDIVISIONS } from '@/src/rhythm/subdivisions';
import { getTint, type ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';
import { getPulseOffset } from '@/src/training/pulseShift';
import type { TrainingSettings } from '@/src/training/trainingSettings';

import type { BarCell } from './chartData';

const CELL_COLORS: Record<BarCell, ColorToken> = {
  audible: 'primary',
  muted: 'mutedBar',
  shifted: 'shiftedBar',
  upcoming: 'inactiveIndicator',
};

const CELL_GAP = 2;
/** With less width than this per beat, a cell has a single mark. */
const MIN_BEAT_WIDTH = 4;
/** The largest drawn shift, in beats, that keeps a mark inside its cell. */
const MAX_DRAWN_SHIFT = 0.35;

/** Returns a line per click of a sounding cell, or a dot per beat of a silent or upcoming one. */
function getMarksPath(cell: BarCell, markCount: number, shiftBeats: number, size: Size): string {
  const pitch = size.width / (markCount + 0.5);
  const isSounding = cell === 'audible' || cell === 'shifted';
  return Array.from({ length: markCount }, (_, index) => {
    const x = (index + 0.75 + (cell === 'shifted' ? shiftBeats : 0)) * pitch;
    const soundingLength = size.height * (index === 0 ? 0.62 : 0.32);
    const length = isSounding ? soundingLength : 0.1;
    return `M${x.toFixed(1)} ${((size.height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  }).join('');
}

type Props = { cells: BarCell[]; settings: TrainingSettings; size: Size };

/** A row of bars, each drawn with its beats. */
export function BarStrip({ cells, settings, size }: Props): ReactElement {
  const colors = useColors();
  const cellPitch = (size.width + CELL_GAP) / cells.length;
  const cellSize = { width: Math.max(cellPitch - CELL_GAP, 0), height: size.height };
  const beatCount = getBeatCount(settings.signatureId);
  const markCount = cellSize.width / beatCount < MIN_BEAT_WIDTH ? 1 : beatCount;
  const pulseBeats = 1 / SUBDIVISIONS[settings.subdivisionId].pulsesPerBeat;
  const shiftBeats = getPulseOffset(settings) * Math.min(pulseBeats, MAX_DRAWN_SHIFT);

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      {cells.map((cell, index) => (
        <G key={index} transform={`translate(${index * cellPitch} 0)`}>
          <Rect
            {...cellSize}
            rx={Math.min(cellSize.width / 3, 7)}
            fill={getTint(colors[CELL_COLORS[cell]])}
          />
          <Path
            d={getMarksPath(cell, markCount, shiftBeats, cellSize)}
            stroke={colors[CELL_COLORS[cell]]}
            strokeWidth={Math.min((0.4 * cellSize.width) / markCount, 4)}
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}
