import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { geocodeCity, getSuggestedCity, suggestCities } from '@/lib/api/cities';
import type { City, CitySuggestion } from '@/lib/api/schema';
import { getLanguage } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toastStore';

import { useTextQuery } from './useTextQuery';

/** A suggestion has no coordinates until it is chosen. */
type CityOption = CitySuggestion | City;

function getCityOptionsQuery(query: string, autocompleteSession: string) {
  const language = getLanguage();
  return queryOptions({
    queryKey: ['cityOptions', query, language],
    queryFn: async ({ signal }): Promise<CityOption[]> => {
      const suggestions = await suggestCities({ query, autocompleteSession, language }, signal);
      if (suggestions.length > 0) return suggestions;
      // The geocoder also knows districts and islands, so it decides that there is no city.
      const city = await geocodeCity({ query, language });
      return city ? [city] : [];
    },
  });
}

/** Finds the cities for the typed text, and calls `onSelect` with the chosen one. */
export function useCitySearch(onSelect: (city: City) => void) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const [autocompleteSession] = useState(randomUUID);
  const { query, isDebounced, fieldProps } = useTextQuery();
  const optionsQuery = getCityOptionsQuery(query ?? '', autocompleteSession);

  const options = useQuery({
    ...optionsQuery,
    enabled: query !== null && isDebounced,
    // Keeps the list steady between keystrokes. An empty list would read as "City not found".
    placeholderData: (previous) => (previous?.length ? previous : undefined),
  });

  const selection = useMutation({
    mutationFn: async (chosenOption: CityOption | 'first') => {
      const option =
        chosenOption === 'first' ? (await client.fetchQuery(optionsQuery))[0] : chosenOption;
      return option && 'cityId' in option
        ? getSuggestedCity(option, { autocompleteSession })
        : option;
    },
  });

  function selectOption(option: CityOption | 'first'): void {
    // Callbacks passed to `mutate` run only for its latest call, and not after the screen closes.
    selection.mutate(option, {
      onSuccess: (city) => city && onSelect(city),
      onError: () => showToast({ message: t('cities.selectionFailed') }),
    });
  }

  return {
    fieldProps: { ...fieldProps, onSubmitEditing: () => query !== null && selectOption('first') },
    hasQuery: query !== null,
    options,
    pendingOption: selection.isPending ? selection.variables : undefined,
    selectOption,
  };
}

export type CitySearch = ReturnType<typeof useCitySearch>;
