import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Diet, DietVote, Place } from '@/lib/api/schema';
import { getContributionQuery } from '@/lib/queries/contributionQuery';
import { useSignedInUserId } from '@/lib/stores/accountStore';
import { enqueueVisit, useQueuedVisit } from '@/lib/stores/queuedVisits';
import { listDisplayedTags } from '@/lib/utils/dietTags';
import { getNextTimestamp } from '@/lib/utils/timestamps';
import { applyVisit } from '@/lib/utils/visits';

import { useUserDiets } from './useUserDiets';

/**
 * Holds the answers of the I Ate Here sheet. Only the user's edits are state, and they override
 * the earlier answers, so those can arrive at any time.
 */
export function useVisitDraft({ placeId, name, dietTags }: Place) {
  const { data: contribution } = useQuery(getContributionQuery(useSignedInUserId(), placeId));
  const queuedVisit = useQueuedVisit(placeId);
  const earlierAnswers = queuedVisit ? applyVisit(contribution, queuedVisit) : contribution;
  const [editedStars, setStars] = useState<number | null>(null);
  /** Null stands for Skip. */
  const [editedVotes, setEditedVotes] = useState<Partial<Record<Diet, DietVote | null>>>({});

  const userDiets = useUserDiets();
  const [diets, addDiet] = useAppendOnlyList([
    ...userDiets,
    ...[...listDisplayedTags(dietTags, []), ...(earlierAnswers?.votes ?? [])].map(
      ({ diet }) => diet,
    ),
  ]);
  const rows = diets.map((diet) => {
    const earlierVote = earlierAnswers?.votes.find((vote) => vote.diet === diet) ?? null;
    const editedVote = editedVotes[diet];
    return { diet, earlierVote, vote: editedVote === undefined ? earlierVote : editedVote };
  });
  const earlierStars = earlierAnswers?.stars ?? null;
  const stars = editedStars ?? earlierStars;

  function submitDraft(chosenStars: number): void {
    enqueueVisit({
      placeId,
      placeName: name,
      votes: rows.flatMap(({ vote }) => vote ?? []),
      stars: chosenStars,
      createdAt: getNextTimestamp(Date.now(), earlierAnswers?.updatedAt ?? undefined),
    });
  }

  return {
    stars,
    rows,
    isDirty: stars !== earlierStars || rows.some((row) => !isSameVote(row.vote, row.earlierVote)),
    setStars,
    setVote: (diet: Diet, vote: DietVote | null) =>
      setEditedVotes((votes) => ({ ...votes, [diet]: vote })),
    addDiet,
    submitDraft,
  };
}

function isSameVote(first: DietVote | null, second: DietVote | null): boolean {
  return first?.vote === second?.vote && first?.isWholeMenu === second?.isWholeMenu;
}

/** Lists each diet that `diets` has ever held, so that late data moves or removes no row. */
function useAppendOnlyList(diets: Diet[]) {
  const [knownDiets, setKnownDiets] = useState<Diet[]>([]);
  const allDiets = [...new Set([...knownDiets, ...diets])];
  if (allDiets.length > knownDiets.length) setKnownDiets(allDiets);
  return [allDiets, (diet: Diet) => setKnownDiets([...allDiets, diet])] as const;
}
