import { Share } from 'react-native';

export const canShare: boolean = true;

export async function shareText(message: string) {
  await Share.share({ message });
}
