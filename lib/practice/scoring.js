/** The figures after an answer to a task that is still open. */
export function statsAfter(stats, verdict, {points}) {
  if (verdict === 'unequal') return {...stats, streak: 0};
  if (verdict !== 'correct') return stats;
  const streak = stats.streak + 1;
  return {
    streak,
    best: Math.max(stats.best, streak),
    score: stats.score + points,
  };
}
