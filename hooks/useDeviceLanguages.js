import { useLocales } from 'expo-localization';

export const useDeviceLanguages = () => useLocales().map((locale) => locale.languageTag);
