import { useColorScheme } from 'react-native';

export const useSystemIsDark = () => useColorScheme() === 'dark';
