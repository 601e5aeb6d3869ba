import { type Contribution, dietValues, type DietVote, type Timestamp } from '@/lib/api/schema';

/** One submission of the I Ate Here sheet. */
export interface Visit {
  placeId: string;
  /** For the toast about a refusal, which can come when the place is no longer cached. */
  placeName: string;
  votes: DietVote[];
  stars: number;
  createdAt: Timestamp;
}

/** Returns one vote a diet, in the API's order. A later vote replaces an earlier one whole. */
export function mergeVotes(earlierVotes: DietVote[], laterVotes: DietVote[]): DietVote[] {
  const votes = [...laterVotes, ...earlierVotes];
  return dietValues.flatMap((diet) => votes.find((vote) => vote.diet === diet) ?? []);
}

/** Returns the user's answers for a place as the server will hold them after `visit`. */
export function applyVisit(contribution: Contribution | undefined, visit: Visit): Contribution {
  return {
    votes: mergeVotes(contribution?.votes ?? [], visit.votes),
    stars: visit.stars,
    updatedAt: visit.createdAt,
  };
}
