import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Diet, DietVote, Place } from '@/lib/api/schema';
import { getContributionQuery } from '@/lib/queries/contributionQuery';
import { useSignedInUserId } from '@/lib/stores/accountStore';
import { enqueueChange } from '@/lib/stores/queueStore';
import { listDisplayedTags } from '@/lib/utils/dietTags';
import { getNextTimestamp } from '@/lib/utils/timestamps';
import { applyVisit, mergeVotes } from '@/lib/utils/visits';

import { useQueuedVisit } from './useQueuedVisit';
import { useUserDiets } from './useUserDiets';

/**
 * Holds the answers of the I Ate Here sheet. Only what the user taps is state, and it is laid over
 * their earlier answers, so those can arrive at any time.
 */
export function useVisitDraft({ placeId, name, dietTags }: Place) {
  const { data: contribution } = useQuery(getContributionQuery(useSignedInUserId(), placeId));
  const queuedVisit = useQueuedVisit(placeId);
  const earlier = queuedVisit ? applyVisit(contribution, queuedVisit) : contribution;
  const [editedStars, setStars] = useState<number | null>(null);
  /** Null stands for Skip. */
  const [editedVotes, setEditedVotes] = useState<Partial<Record<Diet, DietVote | null>>>({});

  const userDiets = useUserDiets();
  const [diets, addDiet] = useAppendOnlyList([
    ...userDiets,
    ...[...listDisplayedTags(dietTags, []), ...(earlier?.votes ?? [])].map(({ diet }) => diet),
  ]);
  const rows = diets.map((diet) => {
    const earlierVote = earlier?.votes.find((vote) => vote.diet === diet) ?? null;
    const editedVote = editedVotes[diet];
    return { diet, earlierVote, vote: editedVote === undefined ? earlierVote : editedVote };
  });
  const earlierStars = earlier?.stars ?? null;
  const stars = editedStars ?? earlierStars;

  function enqueueVisit(chosenStars: number): void {
    const votes = rows.flatMap(({ vote }) => vote ?? []);
    enqueueChange({
      kind: 'visit',
      key: `visit:${placeId}`,
      payload: {
        placeId,
        placeName: name,
        // This entry replaces the queued one, whose votes a Skip must keep.
        votes: mergeVotes(queuedVisit?.votes ?? [], votes),
        stars: chosenStars,
        createdAt: getNextTimestamp(Date.now(), earlier?.updatedAt ?? undefined),
      },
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
    enqueueVisit,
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
