import type { ReactElement } from 'react';

import type { ColorToken } from '@/src/theme/colors';

import { AppText } from './AppText';

type Props = { value: number; size: number; color?: ColorToken };

/** A large, thin number. */
export function Readout({ value, size, color }: Props): ReactElement {
  return (
    <AppText
      variant="readout"
      size={size}
      color={color}
      isTabular
      // The padding keeps the negative letter spacing from clipping the last digit.
      style={{
        marginVertical: size * -0.065,
        letterSpacing: size * -0.06,
        paddingRight: size * 0.06,
      }}
    >
      {value}
    </AppText>
  );
}
