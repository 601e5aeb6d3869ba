import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { collapseWhitespace, countCharacters } from '@/lib/utils/text';

import { useDebouncedValue } from './useDebouncedValue';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 80;
const DEBOUNCE_MS = 250;

/** Holds the text of a search field, and derives the query that the API accepts from it. */
export function useTextQuery() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const trimmedText = collapseWhitespace(text);
  const length = countCharacters(trimmedText);
  const isTooLong = length > MAX_QUERY_LENGTH;
  const query = length < MIN_QUERY_LENGTH || isTooLong ? null : trimmedText;

  return {
    /** Null while the text is too short or too long. */
    query,
    /** False while the user is still typing. */
    isDebounced: useDebouncedValue(query, DEBOUNCE_MS) === query,
    fieldProps: {
      value: text,
      onChangeText: setText,
      error: isTooLong ? t('common.textTooLong', { maxLength: MAX_QUERY_LENGTH }) : undefined,
    },
  };
}
