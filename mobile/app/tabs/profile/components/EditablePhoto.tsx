import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { colors, COLUMN_WIDTH } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/account';
import { useOwnPhoto } from '@/hooks/profile/own-photo';

import { PhotoMenu } from './PhotoMenu';

const SHEET_MARGINS = 40;

/** The user's photo, with a camera button that changes it. */
export function EditablePhoto({ size, enlarges }: { size: number; enlarges?: boolean }) {
  const { me } = useAccount();
  const { width } = useWindowDimensions();
  const focused = useIsFocused();
  const [sheet, setSheet] = useState<'menu' | 'enlarged'>();
  // The browser's back button can leave the screen from under a sheet.
  if (sheet && !focused) setSheet(undefined);
  // One change at a time, or the server could finish them in another order.
  const busy = useOwnPhoto(
    ({ working, upload }) => (!!working && working !== 'picking') || (!!upload && !upload.failure),
  );
  const canEnlarge = enlarges && !!me.photoUrl;

  function openMenu() {
    Keyboard.dismiss();
    setSheet('menu');
  }

  return (
    <View className="px-2">
      <View className="rounded-full bg-white p-1">
        <Avatar person={me} size={size} />
      </View>
      {/* Where it only repeats the camera button, the keyboard and screen readers skip it. */}
      <Pressable
        {...(canEnlarge
          ? { role: 'button', 'aria-label': 'Enlarge photo', onPress: () => setSheet('enlarged') }
          : { 'aria-hidden': true, tabIndex: -1, disabled: busy, onPress: openMenu })}
        className="absolute inset-x-2 inset-y-0 rounded-full active:bg-white/20"
      />
      <Pressable
        role="button"
        aria-label={me.photoUrl ? 'Change photo' : 'Add photo'}
        disabled={busy}
        onPress={openMenu}
        className="absolute -bottom-1 right-0 h-11 w-11 items-center justify-center rounded-full active:opacity-70"
      >
        <View
          className={`h-9 w-9 items-center justify-center rounded-full border-2 border-white ${busy ? 'bg-line-strong' : 'bg-navy'}`}
        >
          <Icon name="camera" size={16} color={colors.white} />
        </View>
      </Pressable>
      <PhotoMenu open={sheet === 'menu'} onClose={() => setSheet(undefined)} />
      <Sheet title="Your photo" open={sheet === 'enlarged'} onClose={() => setSheet(undefined)}>
        <View accessible role="img" aria-label={`Photo of ${me.fullName}`} tabIndex={0}>
          <Avatar person={me} square size={Math.min(width, COLUMN_WIDTH) - SHEET_MARGINS} />
        </View>
      </Sheet>
    </View>
  );
}
