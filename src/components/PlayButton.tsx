import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '@/src/theme/useColors';

import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

type Props = { isPlaying: boolean; size: number; onPress: () => void };

export function PlayButton({ isPlaying, size, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const backgroundColor = isPlaying ? colors.dangerFill : colors.primaryFill;
  return (
    <Touchable
      label={t(isPlaying ? 'player.stop' : 'player.start')}
      onPress={onPress}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Glyph name={isPlaying ? 'stop' : 'play'} size={size * 0.48} color="onFill" />
    </Touchable>
  );
}
