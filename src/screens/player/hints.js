import { pluralizeNoun } from 'format/quantities';

const FORFEITED_HINT = 'Too many skips: this workout won’t count.';

/** Says whether the session counts as completed, or what it still needs. */
export function getCompletionHint({ missingItemCount, skippableItemCount }) {
  if (missingItemCount === 0) return 'You’ve done enough for this workout to count.';
  if (skippableItemCount < 0) return FORFEITED_HINT;
  return `Finish ${missingItemCount} more ${pluralizeNoun(missingItemCount, 'exercise')} and this workout counts.`;
}

/** Returns null while skipping the current phase is harmless. */
export function getSkipWarning({ phaseKind, skippableItemCount }) {
  if (skippableItemCount < 0) return FORFEITED_HINT;
  return phaseKind === 'work' && skippableItemCount === 0
    ? 'Skip this one and the workout won’t count.'
    : null;
}
