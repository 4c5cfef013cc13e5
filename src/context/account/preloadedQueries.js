import { MS_PER_DAY, MS_PER_MINUTE, NO_ENTITLEMENT, isEntitlementActive } from '@quickfire/domain';
import { loadCurrentPlan } from './loadCurrentPlan';
import { loadProgress } from './loadProgress';

/** These queries are loaded before the first screen renders, so their `data` is always defined. */
export function createPreloadedQueries({ storage, clock, credentials }) {
  const { getValue } = storage.deviceValues;
  return {
    profile: { queryKey: ['records', 'profile'], queryFn: storage.profiles.findProfile },
    workouts: { queryKey: ['records', 'workouts'], queryFn: storage.workouts.listWorkouts },
    progress: { queryKey: ['records', 'progress'], queryFn: () => loadProgress(storage) },
    plan: { queryKey: ['records', 'plan'], queryFn: () => loadCurrentPlan(storage) },
    user: {
      queryKey: ['device', 'user'],
      queryFn: async () => (await getValue('user')) ?? credentials.user,
    },
    needsFirstPull: {
      queryKey: ['device', 'needsFirstPull'],
      queryFn: async () => credentials.isOnboarded && !(await getValue('isDeviceSetUp')),
    },
    membership: {
      queryKey: ['device', 'membership'],
      async queryFn() {
        const entitlement = (await getValue('entitlement')) ?? NO_ENTITLEMENT;
        return { entitlement, isSubscriber: isEntitlementActive(entitlement, clock.getNowMs()) };
      },
      refetchOnWindowFocus: 'always',
      refetchInterval({ state: { data } }) {
        if (!data?.isSubscriber) return false;
        const remainingMs = Date.parse(data.entitlement.expiresAt) - clock.getNowMs();
        return Math.min(MS_PER_DAY, Math.max(1000, remainingMs));
      },
    },
    currentDate: {
      queryKey: ['system', 'currentDate'],
      queryFn: () => clock.getLocalDate(),
      refetchOnWindowFocus: 'always',
      // Midnight falls on a minute boundary in every time zone.
      refetchInterval: () => MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE),
    },
  };
}
