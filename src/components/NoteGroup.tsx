import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';

import { SUBDIVISIONS, type SubdivisionId } from '@/src/rhythm/subdivisions';
import type { ColorToken } from '@/src/theme/colors';
import { fontFamilies } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

const VIEW_HEIGHT = 40;
const NOTE_WIDTH = 11;
const STEM_X = 8.6;
const STEM_WIDTH = 1.4;
const STEM_TOP = 12;
const HEAD_Y = 34.5;
const BEAM_PITCH = 4.2;

type Props = { subdivisionId: SubdivisionId; height: number; color?: ColorToken };

function Note(): ReactElement {
  return (
    <>
      <Ellipse cx={5.5} cy={HEAD_Y} rx={4.7} ry={3.3} transform={`rotate(-22 5.5 ${HEAD_Y})`} />
      <Rect x={STEM_X} y={STEM_TOP} width={STEM_WIDTH} height={HEAD_Y - STEM_TOP - 1} />
    </>
  );
}

function EighthRest({ color }: { color: string }): ReactElement {
  return (
    <>
      <Circle cx={5} cy={22} r={2} />
      <Path
        d="M5 23.4q3.2 0.8 5.4-2.8L7 32"
        fill="none"
        stroke={color}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
    </>
  );
}

/** The notation of one beat of `subdivisionId`. */
export function NoteGroup({ subdivisionId, height, color = 'text' }: Props): ReactElement {
  const colors = useColors();
  const { pulsesPerBeat, silentPulses } = SUBDIVISIONS[subdivisionId];
  const beamCount = Math.floor(Math.log2(pulsesPerBeat));
  const isTuplet = 2 ** beamCount !== pulsesPerBeat;
  const notePitch = pulsesPerBeat > 4 ? NOTE_WIDTH : 14;
  const beamWidth = (pulsesPerBeat - 1) * notePitch + STEM_WIDTH;
  const viewWidth = (pulsesPerBeat - 1) * notePitch + NOTE_WIDTH;

  return (
    <Svg
      aria-hidden
      width={(viewWidth * height) / VIEW_HEIGHT}
      height={height}
      viewBox={`0 0 ${viewWidth} ${VIEW_HEIGHT}`}
    >
      <G fill={colors[color]}>
        {Array.from({ length: pulsesPerBeat }, (_, index) => (
          <G key={index} transform={`translate(${index * notePitch} 0)`}>
            {silentPulses.includes(index) ? <EighthRest color={colors[color]} /> : <Note />}
          </G>
        ))}
        {Array.from({ length: beamCount }, (_, index) => (
          <Rect
            key={index}
            x={STEM_X}
            y={STEM_TOP + index * BEAM_PITCH}
            width={beamWidth}
            height={2.6}
          />
        ))}
        {isTuplet && (
          <Text
            x={STEM_X + beamWidth / 2}
            y={9}
            fontFamily={fontFamilies.semibold}
            fontSize={10.5}
            textAnchor="middle"
          >
            {pulsesPerBeat}
          </Text>
        )}
      </G>
    </Svg>
  );
}
