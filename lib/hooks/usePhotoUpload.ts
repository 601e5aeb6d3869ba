import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { uploadDinerPhoto } from '@/lib/api/dinerPhotos';
import type { DinerPhotoKind } from '@/lib/api/schema';
import type { PickedPhoto } from '@/lib/services/photoPicker';

/** Holds a photo of `placeId` from its selection to its upload. A failure keeps it. */
export function usePhotoUpload(placeId: string) {
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const [kind, setKind] = useState<DinerPhotoKind>('menu');
  const controllerRef = useRef<AbortController>(null);

  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (pickedPhoto: PickedPhoto) => {
      controllerRef.current = new AbortController();
      return uploadDinerPhoto(placeId, kind, pickedPhoto, controllerRef.current.signal);
    },
    // The default would show progress for as long as the device is offline.
    networkMode: 'always',
  });

  // Discarding the photo also stops its upload.
  useEffect(() => () => controllerRef.current?.abort(), []);

  function selectPhoto(pickedPhoto: PickedPhoto | null): void {
    reset();
    setPhoto(pickedPhoto);
  }

  return { photo, kind, error, isPending, selectPhoto, setKind, startUpload: mutate };
}

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;
