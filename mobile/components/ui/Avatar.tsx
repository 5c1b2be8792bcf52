import type { Person } from '@employee-leave/core/schemas/people';
import { Image, StyleSheet, Text, View } from 'react-native';

import { avatarColors, fonts } from '@/constants/theme';
import { bearer } from '@/hooks/api/client';
import { useSessionStore } from '@/hooks/auth/session';
import { useOwnPhoto } from '@/hooks/profile/own-photo';
import { initialsOf } from '@/utils/names';

import { ServerPicture } from './ServerPicture';

// Up to here, the 128 px picture is sharp on a 3x screen.
const SMALL_UP_TO = 48;

/** A picture from this device, on white as the server will store it. It fills its parent. */
export function LocalPicture({ uri }: { uri: string }) {
  return (
    <View className="absolute inset-0 bg-white">
      <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
    </View>
  );
}

interface Props {
  person: Pick<Person, 'id' | 'fullName' | 'photoUrl'>;
  size?: number;
  square?: boolean;
}

/** The photo, over coloured initials that show while it loads or if it fails. */
export function Avatar({ person: { id, fullName, photoUrl }, size = 40, square }: Props) {
  const session = useSessionStore((state) => state.session);
  const localUri = useOwnPhoto(({ upload, sent }) => {
    if (id !== session?.userId) return undefined;
    if (upload && !upload.failure) return upload.uri;
    return sent?.photoUrl === photoUrl ? sent.uri : undefined;
  });
  const path = photoUrl && `${photoUrl}${size <= SMALL_UP_TO ? '?size=small' : ''}`;
  const palette = avatarColors[parseInt(id.slice(-4), 16) % avatarColors.length] ?? avatarColors[0];

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${square ? 'rounded-card' : 'rounded-full'}`}
      style={{ width: size, height: size, backgroundColor: palette.fill }}
    >
      <Text
        allowFontScaling={false}
        style={{ color: palette.text, fontFamily: fonts.bold, fontSize: Math.max(12, size * 0.35) }}
      >
        {initialsOf(fullName)}
      </Text>
      {!!path && session && (
        <ServerPicture key={path} uri={session.server + path} authorization={bearer(session)} />
      )}
      {!!localUri && <LocalPicture uri={localUri} />}
    </View>
  );
}
