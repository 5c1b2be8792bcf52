import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccount } from '@/hooks/auth/account';
import { useLocked } from '@/hooks/auth/lock';
import { readDraft } from '@/hooks/profile/draft';
import { useOwnPhoto } from '@/hooks/profile/own-photo';
import { dropInterruptedPick, interruptedPick } from '@/hooks/profile/picker';
import { runPick } from '@/hooks/profile/picking';

/** After the first unlock, reopens what the user was editing when the phone ended the app. */
export function UnfinishedProfile() {
  const navigation = useNavigation();
  const { me } = useAccount();
  const locked = useLocked();
  const resumed = useRef(false);

  const resume = useEffectEvent(async () => {
    const { edits, photo, picking } = readDraft(me.id);
    if (edits || photo || picking) navigation.navigate('Tabs', { screen: 'Profile' });
    if (edits) navigation.navigate('EditProfile');

    // Android can also end the screens alone, and then an upload is still on its way.
    const kept = photo === useOwnPhoto.getState().upload?.uri ? undefined : photo;
    if (!picking) void dropInterruptedPick();
    if (!picking && !kept) return;
    const found = await runPick(async (onChosen) => {
      return (picking ? await interruptedPick(onChosen) : undefined) ?? kept;
    });
    if (found) navigation.navigate('NewPhoto');
  });

  useEffect(() => {
    if (locked || resumed.current) return;
    resumed.current = true;
    void resume();
  }, [locked]);

  return null;
}
