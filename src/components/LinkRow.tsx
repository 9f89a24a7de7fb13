import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenSize } from '@/src/theme/useScreenSize';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type Props = { label: string; value: string; onPress: () => void };

/** A row that shows a value and opens its editor. */
export function LinkRow({ label, value, onPress }: Props): ReactElement {
  const { isCompact } = useScreenSize();
  return (
    <Touchable label={`${label}, ${value}`} onPress={onPress}>
      <ListRow label={label}>
        <AppText
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          style={styles.value}
        >
          {value}
        </AppText>
        <Icon name="chevron" size={20} color="textSecondary" />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, textAlign: 'right', paddingRight: 2 },
});
