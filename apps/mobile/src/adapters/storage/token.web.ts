const KEY = 'token.v1';

export const storedToken = {
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
};
