import { createContext, use, type ReactElement } from 'react';

export type OverlayControls = {
  showSheet: (sheet: ReactElement) => void;
  closeSheet: () => void;
  /** Replaces the open dialog, or closes the open sheet first. */
  showDialog: (dialog: ReactElement) => void;
  closeDialog: () => void;
};

export const OverlayContext = createContext<OverlayControls | null>(null);

export function useOverlay(): OverlayControls {
  const controls = use(OverlayContext);
  if (!controls) throw new Error('useOverlay must be called inside OverlayProvider');
  return controls;
}
