import { useFocusEffect } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { ActivityIndicator, View } from 'react-native';

import { ChangeStatus } from '@/components/form/ChangeStatus';
import { LocalPicture } from '@/components/ui/Avatar';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useOffline } from '@/hooks/api/connection';
import { useOwnPhoto, type Upload } from '@/hooks/profile/own-photo';
import { cancelUpload, usePhotoSaving, watchUpload } from '@/hooks/profile/usePhotoSaving';

function Busy({ label }: { label: string }) {
  return (
    <View role="status" className="max-w-full flex-row items-center gap-2">
      <ActivityIndicator aria-hidden color={colors.navy} />
      <Text size="small" tone="soft" className="shrink">
        {label}
      </Text>
    </View>
  );
}

function Unconfirmed() {
  return (
    <View className="self-stretch">
      <ChangeStatus of={{ status: 'unconfirmed' }} />
    </View>
  );
}

function Progress(upload: Upload) {
  const percent = Math.floor(upload.progress * 100);
  return (
    <View className="max-w-full items-center pt-1">
      <View
        accessible
        role="progressbar"
        aria-label="Photo upload"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 w-40 overflow-hidden rounded-full bg-line"
      >
        <View className="h-full rounded-full bg-blue-bright" style={{ width: `${percent}%` }} />
      </View>
      <View className="max-w-full flex-row flex-wrap items-center justify-center">
        <Text size="small" tone="soft" className="shrink text-center">
          {percent < 100 ? `Uploading photo, ${percent}%` : 'Saving photo'}
        </Text>
        <Button
          label="Cancel"
          spokenLabel="Cancel upload"
          variant="link"
          onPress={() => cancelUpload(upload)}
        />
      </View>
    </View>
  );
}

function NotSaved({ uri, failure }: Upload) {
  const { upload } = usePhotoSaving();
  const offline = useOffline();
  return (
    <View className="self-stretch">
      <Panel tint="red">
        <View className="flex-row flex-wrap items-center gap-3">
          <View aria-hidden className="h-11 w-11 overflow-hidden rounded-full">
            <LocalPicture uri={uri} />
          </View>
          <View className="max-w-full grow basis-[8rem]">
            <ErrorText message={`Photo not saved. ${failure}`} />
          </View>
        </View>
        <ButtonRow>
          <Button
            label="Discard photo"
            variant="secondary"
            className="grow"
            onPress={() => useOwnPhoto.setState({ upload: undefined })}
          />
          <Button
            label="Retry"
            spokenLabel="Retry upload"
            className="grow"
            disabled={offline}
            onPress={() => upload(uri)}
          />
        </ButtonRow>
      </Panel>
    </View>
  );
}

function UploadStatus(upload: Upload) {
  const offline = useOffline();
  if (upload.failure) return <NotSaved {...upload} />;
  if (upload.cancelled && !offline) return <Busy label="Cancelling upload" />;
  return upload.unconfirmed ? <Unconfirmed /> : <Progress {...upload} />;
}

/** How a change of photo is going, and what to do when it has not worked. */
export function PhotoStatus() {
  const { upload, working, notice } = useOwnPhoto();
  useFocusEffect(watchUpload);

  if (working === 'preparing') return <Busy label="Preparing photo" />;
  if (working === 'removing') return <Busy label="Removing photo" />;
  if (working === 'unconfirmed removal') return <Unconfirmed />;
  return (
    <>
      {notice && (
        <View className="max-w-full">
          <ErrorText message={notice.message} />
          {notice.inSettings && (
            <Button label="Open Settings" variant="link" onPress={openSettings} />
          )}
        </View>
      )}
      {upload && <UploadStatus {...upload} />}
    </>
  );
}
