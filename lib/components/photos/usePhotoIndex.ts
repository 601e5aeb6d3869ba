import { useState } from 'react';

/** Holds an index into `photos`. One that is out of range, as after a refetch, reads as 0. */
export function usePhotoIndex(photos: readonly unknown[], initialIndex = 0) {
  const [index, setIndex] = useState(initialIndex);
  return [index in photos ? index : 0, setIndex] as const;
}
