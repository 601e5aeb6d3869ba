import { useTranslation } from 'react-i18next';

import { getErrorCode, isUnreachableError } from '@/lib/api/errors';
import { Banner } from '@/lib/components/ui';

function getMessageKey(error: Error) {
  const code = getErrorCode(error);
  switch (code) {
    case 'photo_type_unsupported':
    case 'photo_too_large':
    case 'photo_too_many_pixels':
    case 'photo_corrupt':
    case 'photo_limit_reached':
    case 'uploader_blocked':
    case 'report_limit_reached':
    case 'not_found':
    case 'place_not_found':
      return `forms.failure.${code}` as const;
    case 'unauthorized':
      return 'account.problem.expired';
    case 'rate_limited':
      return 'account.signInFailure.rateLimited';
    default:
      return !code && isUnreachableError(error)
        ? 'forms.failure.unreachable'
        : 'common.requestFailed';
  }
}

/** Says why a photo or a report was not sent. */
export function FailureBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  return <Banner icon="alert-circle-outline" tone="danger" title={t(getMessageKey(error))} />;
}
