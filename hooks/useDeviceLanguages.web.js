// expo-localization would also work out number formats and currencies, which takes a tenth of the start.
export const useDeviceLanguages = () => navigator.languages;
