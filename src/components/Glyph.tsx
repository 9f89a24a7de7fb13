import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

const GLYPHS = {
  play: { path: 'M7.5 4.8 19.6 12 7.5 19.2Z', isFilled: true },
  stop: {
    path: 'M8 6h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2Z',
    isFilled: true,
  },
  previous: { path: 'M18 6 9.5 12l8.5 6ZM6 5.5v13', isFilled: true },
  next: { path: 'M6 6l8.5 6L6 18ZM18 5.5v13', isFilled: true },
  metronome: { path: 'M9.5 3h5L19 21H5ZM6.2 16.5h11.6M12 16.5l7-10', isFilled: false },
};

type Props = { name: keyof typeof GLYPHS; size?: number; color?: ColorToken };

/** The shapes that Material Symbols lacks, or draws only as outlines. */
export function Glyph({ name, size = 24, color = 'primary' }: Props): ReactElement {
  const colors = useColors();
  const { path, isFilled } = GLYPHS[name];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={path}
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
