export const PERMISSION_NAMES = ['notifications', 'health', 'contacts', 'camera'];

export function readPermission(name) {
  return localStorage.getItem(`permission:${name}`) ?? 'undetermined';
}

export function writePermission(name, status) {
  localStorage.setItem(`permission:${name}`, status);
}

/** A request is granted without a prompt, unless the dev panel has denied the permission. */
export function createPermission(name) {
  return {
    getPermission: async () => readPermission(name),
    async requestPermission() {
      if (readPermission(name) === 'undetermined') writePermission(name, 'granted');
      return readPermission(name);
    },
  };
}
