import Constants from 'expo-constants';

/** A development build without the setting asks the computer that serves its code. */
const developerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const serverUrl = (): string =>
  process.env.EXPO_PUBLIC_API_URL || `http://${developerHost}:3000`;
