import type { AuthApi, User } from '@aforesaid/contract';

export const DEMO_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'demo@example.com',
};

/** Accepts any address with any code, always as the same user. */
export function createOpenAuth(): AuthApi {
  let user: User | null = null;
  return {
    restoreUser: async () => user,
    requestCode: async () => {},
    async verifyCode(email) {
      user = { ...DEMO_USER, email };
      return user;
    },
    async signOut() {
      user = null;
    },
    onUserChange: () => () => {},
  };
}
