export const secret = (key: string) => ({
  read: async () => localStorage.getItem(key),
  write: async (token: string) => localStorage.setItem(key, token),
  remove: async () => localStorage.removeItem(key),
});

export const storedToken = secret('token.v1');
