import { Linking } from 'react-native';

export const openSystemSettings = (): Promise<void> => Linking.openSettings();
