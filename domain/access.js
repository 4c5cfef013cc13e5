export const NO_ENTITLEMENT = { active: false, productId: null, expiresAt: null, inTrial: false };

/** Features that isLocked decides on, in the shape of catalog content. */
export const FEATURES = { plans: { premium: true }, trainerChat: { premium: true } };

export function isEntitlementActive(entitlement, nowMs) {
  return entitlement.active && Date.parse(entitlement.expiresAt) > nowMs;
}

/**
 * The one access rule. `content` is an exercise, an instructor, one of FEATURES, or a workout,
 * which is also locked by any of its `exercises`.
 */
export function isLocked(content, { isSubscriber }) {
  if (isSubscriber) return false;
  return [content, ...(content.exercises ?? [])].some(({ premium }) => premium);
}

/** Falls back to the first free instructor when `instructorId` is locked or unknown. */
export function selectInstructor({ instructors, instructorId, isSubscriber }) {
  const unlocked = instructors.filter((instructor) => !isLocked(instructor, { isSubscriber }));
  return unlocked.find(({ id }) => id === instructorId) ?? unlocked.find(({ premium }) => !premium);
}
