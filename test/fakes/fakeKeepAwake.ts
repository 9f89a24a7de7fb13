import { useEffect } from 'react';

export const wakeLockTags = new Set<string>();

export function useKeepAwake(tag: string) {
  useEffect(() => {
    wakeLockTags.add(tag);
    return () => void wakeLockTags.delete(tag);
  }, [tag]);
}
