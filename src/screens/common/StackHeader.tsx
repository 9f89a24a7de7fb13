import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { GlassButton } from '@/src/components/GlassButton';
import { Icon } from '@/src/components/Icon';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import type { ColorToken } from '@/src/theme/colors';
import { MIN_TARGET_SIZE, spacing } from '@/src/theme/tokens';

type Props = {
  title: string;
  titleColor?: ColorToken;
  backIcon: 'back' | 'close';
  backLabel: string;
};

/** The header of a screen above the tabs: a back button and a centred title. */
export function StackHeader({ title, titleColor, backIcon, backLabel }: Props): ReactElement {
  return (
    <ScreenHeader>
      <GlassButton label={backLabel} onPress={() => router.back()}>
        <Icon name={backIcon} size={22} />
      </GlassButton>
      <AppText
        role="heading"
        variant="headline"
        color={titleColor}
        isCentered
        isScaleLimited
        style={styles.title}
      >
        {title}
      </AppText>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginRight: MIN_TARGET_SIZE + spacing.sm },
});
