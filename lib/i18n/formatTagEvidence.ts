import { millisecondsInDay } from 'date-fns/constants';

import type { DietTag } from '@/lib/api/schema';
import { getConfirmationAgeDays } from '@/lib/utils/tagEvidence';

import { i18n } from '.';
import { formatAge, joinFacts } from './format';

/** Formats a tag's sources, its counts and the age of its last confirmation. */
export function formatTagEvidence(tag: DietTag, now: number): string {
  const { providerSignal, confirmCount, rejectCount } = tag;
  const age = formatConfirmationAge(tag, now);

  if (confirmCount > 0 && rejectCount === 0) {
    const source = providerSignal ? 'providerAndDinerSource' : 'dinerSource';
    return joinFacts([
      i18n.t(`detail.diets.${source}`, { count: confirmCount }),
      age && i18n.t('detail.diets.confirmedAge', { age }),
    ]);
  }

  const rejectKey = confirmCount > 0 ? 'shortRejectCount' : 'rejectCount';
  const counts = joinFacts([
    providerSignal ? i18n.t('detail.diets.providerSource') : '',
    confirmCount > 0 ? i18n.t('detail.diets.confirmCount', { count: confirmCount }) : '',
    rejectCount > 0 ? i18n.t(`detail.diets.${rejectKey}`, { count: rejectCount }) : '',
  ]);
  if (age) return `${counts}\n${i18n.t('detail.diets.lastConfirmedAge', { age })}`;
  return counts || i18n.t('detail.diets.noSource');
}

// The server gives only the day, so the age is in whole days.
function formatConfirmationAge(tag: DietTag, now: number): string | undefined {
  const ageDays = getConfirmationAgeDays(tag, now);
  if (ageDays === null) return undefined;
  if (ageDays === 0) return i18n.t('detail.diets.age.today');
  if (ageDays === 1) return i18n.t('detail.diets.age.yesterday');
  return formatAge(now - ageDays * millisecondsInDay, now);
}
