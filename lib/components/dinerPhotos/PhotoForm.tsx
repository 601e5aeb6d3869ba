import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetForm } from '@/lib/components/forms/SheetForm';
import { FieldError } from '@/lib/components/ui';
import type { FormExit } from '@/lib/hooks/useFormExit';
import type { PhotoUpload } from '@/lib/hooks/usePhotoUpload';

import { PhotoField } from './PhotoField';

interface PhotoFormProps {
  upload: PhotoUpload;
  exit: FormExit;
  /** Shown above the photo. */
  children?: ReactNode;
}

export function PhotoForm({ upload, exit, children }: PhotoFormProps) {
  const { t } = useTranslation();
  const [wasPhotoMissing, setWasPhotoMissing] = useState(false);

  function validateForm() {
    setWasPhotoMissing(upload.photo === null);
    return upload.photo;
  }

  return (
    <SheetForm
      name="photo"
      exit={exit}
      request={upload}
      validateForm={validateForm}
      onSubmit={(photo) =>
        upload.startUpload(photo, { onSuccess: () => exit.closeWithToast(t('dinerPhotos.sent')) })
      }
    >
      {children}
      <PhotoField upload={upload} />
      {wasPhotoMissing && !upload.photo && <FieldError message={t('dinerPhotos.required')} />}
    </SheetForm>
  );
}
