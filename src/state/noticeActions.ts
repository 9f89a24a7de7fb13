import type { Notice, Stores } from './stores';

export type NoticeActions = {
  /** Replaces a visible notice that has the same message. */
  showNotice: (notice: Notice) => void;
  dismissNotice: (notice: Notice) => void;
};

export function createNoticeActions({ uiStore }: Stores): NoticeActions {
  function getOtherNotices({ message }: Notice): Notice[] {
    return uiStore.getState().notices.filter((notice) => notice.message !== message);
  }

  return {
    showNotice: (notice) => uiStore.setState({ notices: [...getOtherNotices(notice), notice] }),
    dismissNotice: (notice) => uiStore.setState({ notices: getOtherNotices(notice) }),
  };
}
