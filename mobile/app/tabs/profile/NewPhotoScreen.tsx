import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { useOwnPhoto } from '@/hooks/profile/own-photo';
import { usePhotoSaving, watchUpload } from '@/hooks/profile/usePhotoSaving';

import { DOUBLE_TAP_MS } from './components/double-tap';
import { PhotoReview } from './components/PhotoReview';

const question = {
  title: 'Discard this photo?',
  message: 'Your profile stays as it is now.',
  confirmLabel: 'Discard',
  dismissLabel: 'Keep editing',
};

/** A screen and not a sheet: iOS hands over a pick while its picker still blocks other windows. */
export function NewPhotoScreen() {
  const navigation = useNavigation();
  const { upload } = usePhotoSaving();
  const [picked] = useState(useOwnPhoto.getState().picked);
  const [confirmed, setConfirmed] = useState(false);
  const waiting = !!picked && !confirmed;
  // The screen beneath shows a quick failure as soon as this one has closed.
  useFocusEffect(watchUpload);

  // Also leaves when the address was opened with nothing picked.
  useEffect(() => {
    if (waiting) return;
    const timer = setTimeout(() => navigation.goBack(), confirmed ? DOUBLE_TAP_MS : 0);
    return () => clearTimeout(timer);
  }, [waiting, confirmed, navigation]);

  function confirm(uri: string) {
    setConfirmed(true);
    void upload(uri);
  }

  return (
    <Screen title="New photo" header="light" exit="close">
      {!!picked && <PhotoReview uri={picked} confirmed={confirmed} onConfirm={confirm} />}
      <DiscardGuard
        active={waiting}
        question={question}
        onDiscard={() => useOwnPhoto.setState({ picked: undefined })}
      />
    </Screen>
  );
}
