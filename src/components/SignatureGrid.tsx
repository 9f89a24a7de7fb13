import type { ReactElement } from 'react';

import type { SignatureId } from '@/src/rhythm/signatures';
import { MIN_TARGET_SIZE } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { OptionGrid } from './OptionGrid';
import { OptionTile } from './OptionTile';

const LAYOUTS = {
  regular: { columnCount: 3, minHeight: 56, fontSize: 22 },
  dense: { columnCount: 5, minHeight: MIN_TARGET_SIZE, fontSize: 17 },
};

type Props = {
  label: string;
  signatureIds: SignatureId[];
  value: SignatureId;
  layout: keyof typeof LAYOUTS;
  onSelect: (signatureId: SignatureId) => void;
};

export function SignatureGrid({
  label,
  signatureIds,
  value,
  layout,
  onSelect,
}: Props): ReactElement {
  const { columnCount, minHeight, fontSize } = LAYOUTS[layout];
  return (
    <OptionGrid label={label} columnCount={columnCount}>
      {signatureIds.map((signatureId) => (
        <OptionTile
          key={signatureId}
          label={signatureId}
          isSelected={signatureId === value}
          onSelect={() => onSelect(signatureId)}
          style={{ minHeight }}
        >
          {(color) => (
            <AppText size={fontSize} weight="medium" color={color} isScaleLimited>
              {signatureId}
            </AppText>
          )}
        </OptionTile>
      ))}
    </OptionGrid>
  );
}
