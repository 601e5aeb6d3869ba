import { useState } from 'react';

/** Stands in a list of URLs for the page that offers the locked photos. */
export const LOCKED_PAGE = 'locked';

export function getPhotoPages(urls: string[], lockedCount: number): string[] {
  return lockedCount > 0 ? [...urls, LOCKED_PAGE] : urls;
}

/** Holds an index into `pages`. One that is out of range, as after a refetch, reads as 0. */
export function usePhotoIndex(pages: string[], initialIndex = 0) {
  const [index, setIndex] = useState(initialIndex);
  return [index in pages ? index : 0, setIndex] as const;
}
