import type { Person } from '@employee-leave/core/schemas/people';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarColors, fonts } from '@/constants/theme';
import { bearer } from '@/hooks/api/client';
import { useSessionStore } from '@/hooks/auth/session';
import { initialsOf } from '@/utils/names';

// Up to here, the 128 px picture is sharp on a 3x screen.
const SMALL_UP_TO = 48;

interface Props {
  person: Pick<Person, 'id' | 'fullName' | 'photoUrl'>;
  size?: number;
}

/** The photo, over coloured initials that show while it loads or if it fails. */
export function Avatar({ person: { id, fullName, photoUrl }, size = 40 }: Props) {
  const session = useSessionStore((state) => state.session);
  const source = useMemo(() => {
    if (!photoUrl || !session) return undefined;
    const uri = `${session.server}${photoUrl}${size <= SMALL_UP_TO ? '?size=small' : ''}`;
    return { uri, headers: { Authorization: bearer(session) } };
  }, [photoUrl, session, size]);
  const palette = avatarColors[parseInt(id.slice(-4), 16) % avatarColors.length] ?? avatarColors[0];

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: palette.fill }}
    >
      <Text
        allowFontScaling={false}
        style={{ color: palette.text, fontFamily: fonts.bold, fontSize: Math.max(12, size * 0.35) }}
      >
        {initialsOf(fullName)}
      </Text>
      {source && <Image source={source} alt="" recyclingKey={id} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
