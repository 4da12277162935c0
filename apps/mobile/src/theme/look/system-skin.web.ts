import { create } from 'zustand';

// Chromium drops the change event of a query that is read just after the change. React Native
// Web's is read at every navigation, so this one is our own, and read only once.
const prefersDark = matchMedia('(prefers-color-scheme: dark)');

export const useSystemIsDark = create<boolean>(() => prefersDark.matches);

prefersDark.addEventListener('change', ({ matches }) => useSystemIsDark.setState(matches));
