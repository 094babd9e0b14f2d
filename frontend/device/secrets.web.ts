import AsyncStorage from '@react-native-async-storage/async-storage';

export function readSecret(key: string): Promise<string | null> {
  return AsyncStorage.getItem(`secure/${key}`);
}

export function writeSecret(key: string, value: string): Promise<void> {
  return AsyncStorage.setItem(`secure/${key}`, value);
}
