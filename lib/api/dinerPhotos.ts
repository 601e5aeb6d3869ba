import type { PickedPhoto } from '@/lib/services/photoPicker';

import { apiClient } from './client';
import type { DinerPhotoKind } from './schema';

/** Enough for 10 MB at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 90_000;

export async function uploadDinerPhoto(
  placeId: string,
  kind: DinerPhotoKind,
  photo: PickedPhoto,
  signal: AbortSignal,
): Promise<void> {
  const form = new FormData();
  form.append('kind', kind);
  // The DOM's types lack the file reference that React Native's FormData accepts.
  form.append('photo', photo.file as Blob);
  await apiClient.postForm(`/places/${placeId}/diner-photos`, form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
