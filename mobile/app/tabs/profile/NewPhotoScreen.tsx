import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { useOwnPhoto } from '@/hooks/profile/own-photo';
import { usePhotoSaving } from '@/hooks/profile/usePhotoSaving';

import { PhotoReview } from './components/PhotoReview';

const question = {
  title: 'Discard this photo?',
  message: 'It has not been saved.',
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

  // Also leaves when the address was opened with nothing picked.
  useEffect(() => {
    if (!waiting) navigation.goBack();
  }, [waiting, navigation]);

  function confirm(uri: string) {
    setConfirmed(true);
    void upload(uri);
  }

  return (
    <Screen title="New photo" header="light" exit="close">
      {!!picked && <PhotoReview uri={picked} onConfirm={confirm} />}
      <DiscardGuard
        active={waiting}
        question={question}
        onDiscard={() => useOwnPhoto.setState({ picked: undefined })}
      />
    </Screen>
  );
}
