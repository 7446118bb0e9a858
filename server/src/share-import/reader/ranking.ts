/** Returns the first candidate that has the highest score. */
export function findBest<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate | undefined {
  return candidates
    .map((candidate) => ({ candidate, score: getScore(candidate) }))
    .sort((first, second) => second.score - first.score)[0]?.candidate;
}
