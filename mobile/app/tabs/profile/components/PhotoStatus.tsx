import { useFocusEffect } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { ActivityIndicator, View } from 'react-native';

import { LocalPicture } from '@/components/ui/Avatar';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useOffline } from '@/hooks/api/connection';
import { useOwnPhoto, type Upload } from '@/hooks/profile/own-photo';
import { usePhotoSaving, watchUpload } from '@/hooks/profile/usePhotoSaving';

const workLabels = { preparing: 'Preparing photo', removing: 'Removing photo' };

function Progress({ progress, controller }: Upload) {
  const percent = Math.floor(progress * 100);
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
          onPress={() => controller.abort()}
        />
      </View>
    </View>
  );
}

function Failure({ uri, failure }: Upload) {
  const { upload } = usePhotoSaving();
  const offline = useOffline();
  // Without an answer, the server may have the photo after all.
  const outcome = failure?.isConnectionFailure ? 'The upload did not finish.' : 'Photo not saved.';
  return (
    <View className="self-stretch">
      <Panel tint="red">
        <View className="flex-row flex-wrap items-center gap-3">
          <View aria-hidden className="h-11 w-11 overflow-hidden rounded-full">
            <LocalPicture uri={uri} />
          </View>
          <View className="shrink grow basis-[8rem]">
            <ErrorText message={`${outcome} ${failure?.message}`} />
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

/** How a change of photo is going, and what to do when it has not worked. */
export function PhotoStatus() {
  const { upload, working, notice } = useOwnPhoto();
  useFocusEffect(watchUpload);

  if (working && working !== 'picking') {
    return (
      <View role="status" className="max-w-full flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={colors.navy} />
        <Text size="small" tone="soft" className="shrink">
          {workLabels[working]}
        </Text>
      </View>
    );
  }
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
      {upload && (upload.failure ? <Failure {...upload} /> : <Progress {...upload} />)}
    </>
  );
}
