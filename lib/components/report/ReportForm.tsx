import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { MAX_REPORT_NOTE_LENGTH, submitReport } from '@/lib/api/reports';
import type { Report, ReportReason } from '@/lib/api/schema';
import { SheetForm } from '@/lib/components/forms/SheetForm';
import { Text, TextField } from '@/lib/components/ui';
import { useFormExit } from '@/lib/hooks/useFormExit';
import { useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { countCharacters } from '@/lib/utils/text';

import { ReasonPicker } from './ReasonPicker';

/** Reports the photo if `photoId` is given, and otherwise the place. */
export function ReportForm({ placeId, photoId }: Pick<Report, 'placeId' | 'photoId'>) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(photoId ? 'photo' : null);
  const [text, setText] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const request = useMutation({ mutationFn: submitReport, networkMode: 'always' });
  const note = text.trim();
  const exit = useFormExit(note !== '');
  const isNoteTooLong = countCharacters(note) > MAX_REPORT_NOTE_LENGTH;
  // A moderator cannot act on "wrong information" alone.
  const isNoteRequired = reason === 'wrong_information';
  const isNoteMissing = isNoteRequired && note === '';
  const scrollRef = useRef<ScrollView>(null);
  const keyboardHeight = useKeyboardHeight();

  // Keeps the note in view. iOS does not scroll a multiline field above the keyboard.
  useEffect(() => {
    if (keyboardHeight > 0 || (isValidated && isNoteMissing)) scrollRef.current?.scrollToEnd();
  }, [keyboardHeight, text, isValidated, isNoteMissing]);

  function validateForm(): Report | null {
    setIsValidated(true);
    if (!reason || isNoteTooLong || isNoteMissing) return null;
    return { placeId, photoId, reason, note };
  }

  function getNoteError() {
    if (isNoteTooLong) return t('common.textTooLong', { maxLength: MAX_REPORT_NOTE_LENGTH });
    return isValidated && isNoteMissing ? t('report.noteRequired') : undefined;
  }

  return (
    <SheetForm
      name="report"
      exit={exit}
      request={request}
      scrollRef={scrollRef}
      validateForm={validateForm}
      onSubmit={(report) =>
        request.mutate(report, { onSuccess: () => exit.closeWithToast(t('report.sent')) })
      }
    >
      {!photoId && (
        <ReasonPicker reason={reason} hasError={isValidated && !reason} onChange={setReason} />
      )}
      <TextField
        multiline
        label={isNoteRequired ? t('report.noteLabel') : t('report.optionalNoteLabel')}
        placeholder={photoId ? t('report.photoPlaceholder') : t('report.placePlaceholder')}
        value={text}
        error={getNoteError()}
        onChangeText={setText}
      />
      <Text variant="caption" color="muted">
        {t('report.privacyNote')}
      </Text>
    </SheetForm>
  );
}
