import { Share } from 'react-native';

/** Offers the text to the system's share sheet. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
