import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { FadingScrollView } from '@/src/components/FadingScrollView';
import { HeaderPill } from '@/src/components/HeaderPill';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { isSong } from '@/src/setlist/setlist';
import { useActions, useRecords } from '@/src/state/hooks';
import { useScreenSize } from '@/src/theme/useScreenSize';

import { CurrentSettingsCard, EmptySetlistCard } from './SetlistCards';
import { SetlistStatus } from './SetlistStatus';
import { SlotList } from './SlotList';
import { SortableSlotList } from './SortableSlotList';
import { useSetlistMode } from './useSetlistMode';
import { SettingsButton } from '../common/SettingsButton';
import { TabScreen } from '../common/TabScreen';

export function SetlistScreen(): ReactElement {
  const { t } = useTranslation();
  const { setSetlistMode } = useActions();
  const { isWide } = useScreenSize();
  const mode = useSetlistMode();
  const hasSongs = useRecords(({ setlist }) => setlist.some(isSong));
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const title = t(mode === 'save' ? 'setlist.memorize' : 'tabs.setlist');
  const emptyCard = mode === 'browse' && !hasSongs && <EmptySetlistCard />;

  const sidebar = (
    <>
      <ScreenHeader title={title} />
      <SetlistStatus mode={mode} />
      <FadingScrollView>
        {emptyCard}
        {mode === 'browse' && hasSongs && <CurrentSettingsCard />}
      </FadingScrollView>
    </>
  );

  return (
    <TabScreen sidebar={sidebar}>
      <ScreenHeader title={isWide ? undefined : title}>
        {mode === 'browse' && hasSongs && (
          <HeaderPill label={t('setlist.reorder')} onPress={() => setSetlistMode('reorder')} />
        )}
        {mode !== 'browse' && (
          <HeaderPill
            label={t(mode === 'save' ? 'common.cancel' : 'common.done')}
            onPress={() => setSetlistMode('browse')}
          />
        )}
        <SettingsButton />
      </ScreenHeader>
      {!isWide && <SetlistStatus mode={mode} />}
      <FadingScrollView ref={scrollRef}>
        {!isWide && emptyCard}
        {mode === 'reorder' ? (
          <SortableSlotList scrollRef={scrollRef} />
        ) : (
          <SlotList isSaving={mode === 'save'} />
        )}
      </FadingScrollView>
    </TabScreen>
  );
}
