import { millisecondsInDay } from 'date-fns/constants';

import type { DietTag } from '@/lib/api/schema';
import { getConfirmationAgeDays } from '@/lib/utils/tagEvidence';
import { joinFacts } from '@/lib/utils/text';

import { i18n } from '.';
import { formatAge } from './format';

/** Formats a tag's sources, its counts and the age of its last confirmation. */
export function formatTagEvidence(tag: DietTag, now: number): string {
  const evidence = joinFacts([
    formatSources(tag),
    formatRejections(tag),
    formatLastConfirmation(tag, now),
  ]);
  return evidence || i18n.t('detail.diets.noSource');
}

function formatSources({ providerSignal, confirmCount: count }: DietTag): string {
  if (count === 0) return providerSignal ? i18n.t('detail.diets.providerSource') : '';
  return providerSignal
    ? i18n.t('detail.diets.providerAndConfirmCount', { count })
    : i18n.t('detail.diets.confirmCount', { count });
}

function formatRejections({ confirmCount, rejectCount: count }: DietTag): string {
  if (count === 0) return '';
  return confirmCount > 0
    ? i18n.t('detail.diets.shortRejectCount', { count })
    : i18n.t('detail.diets.rejectCount', { count });
}

// The server gives only the day, so the age is in whole days.
function formatLastConfirmation(tag: DietTag, now: number): string {
  const ageDays = getConfirmationAgeDays(tag, now);
  if (ageDays === null) return '';
  if (ageDays === 0) return i18n.t('detail.diets.lastConfirmed.today');
  if (ageDays === 1) return i18n.t('detail.diets.lastConfirmed.yesterday');
  const age = formatAge(now - ageDays * millisecondsInDay, now);
  return i18n.t('detail.diets.lastConfirmed.earlier', { age });
}
