export const PHOTO_FADE_MS = 200;
