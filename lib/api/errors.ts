import { HttpStatusCode, isAxiosError } from 'axios';

import type { Error as ErrorBody, ErrorCode } from './schema';

/** Returns the server's error code, or undefined when `error` is not a response of the API. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAxiosError<ErrorBody | undefined>(error) ? error.response?.data?.code : undefined;
}

const UNAVAILABLE_STATUSES = [
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.GatewayTimeout,
];

/** Reports whether the request timed out, got no response, or found the service unavailable. */
export function isUnreachableError(error: unknown): boolean {
  return (
    isAxiosError(error) && (!error.response || UNAVAILABLE_STATUSES.includes(error.response.status))
  );
}

const TRANSIENT_CLIENT_STATUSES = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

/** Reports whether the server refused the request's content, so that a retry would fail too. */
export function isRefusal(error: unknown): boolean {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  return status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}
