import { AUTH_CALLBACK_URL } from '@/lib/utils/authCallback';

/** Android also delivers the sign-in callback as a link. Null keeps the router where it is. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(AUTH_CALLBACK_URL) ? null : path;
}
