import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FadingScrollView } from '@/src/components/FadingScrollView';
import { ScreenHeader } from '@/src/components/ScreenHeader';

import { SlotList } from './SlotList';

/** The setlist beside the metronome, on a wide screen. */
export function SetlistSidebar(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('tabs.setlist')} />
      <FadingScrollView>
        <SlotList isSaving={false} />
      </FadingScrollView>
    </>
  );
}
