import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useOffline } from '@/hooks/api/connection';
import { useAccount } from '@/hooks/auth/account';
import { pickFrom } from '@/hooks/profile/picker';
import { runPick, type PhotoSource } from '@/hooks/profile/picking';
import { usePhotoSaving } from '@/hooks/profile/usePhotoSaving';

import { useAfterSheet } from './useAfterSheet';

/** The question before removing shows in the same sheet, since iOS presents one at a time. */
export function PhotoMenu({ open, onClose }: { open: boolean; onClose: () => void }) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const offline = useOffline();
  const { remove } = usePhotoSaving();
  const afterSheet = useAfterSheet();
  const [asking, setAsking] = useState(false);
  const [wasOpen, setWasOpen] = useState(open);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (open) setAsking(false);
  }

  function choose(action: () => void) {
    // A button can still be hit while the sheet fades out.
    if (!open) return;
    onClose();
    afterSheet.run(action);
  }

  async function pick(source: PhotoSource) {
    if (await runPick(pickFrom(source))) navigation.navigate('NewPhoto');
  }

  return (
    <Sheet
      title={asking ? 'Remove your photo?' : 'Profile photo'}
      open={open}
      onClose={onClose}
      onDismiss={afterSheet.onDismiss}
    >
      {asking ? (
        <>
          <Text tone="soft" className="pb-2">
            {offline ? 'This needs a connection.' : 'Your initials will show in its place.'}
          </Text>
          <Button
            label="Remove"
            variant="danger"
            disabled={offline}
            onPress={() => choose(remove)}
          />
          <Button label="Keep photo" variant="link" onPress={onClose} />
        </>
      ) : (
        <RowCard>
          <Row
            title="Choose from library"
            leading={<Icon name="images-outline" />}
            onPress={() => choose(() => pick('library'))}
          />
          <Row
            title="Take photo"
            leading={<Icon name="camera-outline" />}
            onPress={() => choose(() => pick('camera'))}
          />
          {!!me.photoUrl && (
            <Row
              title="Remove photo"
              leading={<Icon name="trash-outline" color={colors.red.DEFAULT} />}
              onPress={() => setAsking(true)}
            />
          )}
        </RowCard>
      )}
    </Sheet>
  );
}
