import { useState } from 'react';
import { View } from 'react-native';
import Cropper, { type Area } from 'react-easy-crop';

import { FormBody } from '@/components/form/FormBody';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { cropPicture, MAX_ZOOM } from '@/hooks/profile/canvas.web';

import { DOUBLE_TAP_MS } from './double-tap';
import { RoundPreview, type PhotoReviewProps } from './RoundPreview';

/** A square crop that moves, zooms and rotates, then the round preview. */
export function PhotoReview({ uri, ...confirming }: PhotoReviewProps) {
  const [position, setPosition] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);
  const [rotation, setRotation] = useState(0);
  const [area, setArea] = useState<Area>();
  const [result, setResult] = useState<{ busy?: boolean; cropped?: string; error?: string }>({});

  async function crop() {
    if (!area) return;
    setResult({ busy: true });
    try {
      const [cropped] = await Promise.all([
        cropPicture(uri, area, rotation),
        new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
      ]);
      setResult({ cropped });
    } catch {
      setResult({ error: 'This photo can no longer be read. Close this and choose it again.' });
    }
  }

  function rotate() {
    setRotation((rotation + 90) % 360);
    // What was in the frame turns about its middle, and so stays in it.
    setPosition({ x: -position.y, y: position.x });
  }

  if (result.cropped) {
    return (
      <RoundPreview
        uri={result.cropped}
        {...confirming}
        otherAction={
          <Button
            label="Adjust"
            variant="secondary"
            className="grow"
            disabled={confirming.confirmed}
            onPress={() => setResult({})}
          />
        }
      />
    );
  }
  return (
    <FormBody
      footer={
        <>
          <ErrorText message={result.error} />
          <Button label="Next" busy={result.busy} disabled={!area} onPress={crop} />
        </>
      }
    >
      <View className="aspect-square max-h-[55vh] w-full overflow-hidden rounded-card bg-ink">
        <Cropper
          image={uri}
          aspect={1}
          crop={position}
          zoom={zoom}
          rotation={rotation}
          maxZoom={MAX_ZOOM}
          keyboardStep={8}
          onCropChange={setPosition}
          onZoomChange={setZoom}
          onCropAreaChange={(_percentages, pixels) => setArea(pixels)}
          cropperProps={{ role: 'application', 'aria-label': 'Crop. Arrow keys move the photo' }}
          style={{ mediaStyle: { backgroundColor: colors.white } }}
          classes={{ cropAreaClassName: '-outline-offset-4 outline-blue-bright' }}
        />
      </View>
      <View className="flex-row items-center gap-3 px-1">
        <Icon name="image-outline" size={16} color={colors.ink.soft} />
        <input
          type="range"
          aria-label="Zoom"
          min={1}
          max={MAX_ZOOM}
          step={0.1}
          value={zoom}
          onChange={({ target }) => setZoom(target.valueAsNumber)}
          className="h-11 min-w-0 flex-1 accent-navy outline-blue-bright"
        />
        <Icon name="image-outline" size={26} color={colors.ink.soft} />
      </View>
      <Text tone="soft" className="text-center">
        Drag to move. Pinch or slide to zoom.
      </Text>
      <Button
        label="Rotate"
        icon="refresh-outline"
        variant="secondary"
        className="self-center px-5"
        onPress={rotate}
      />
    </FormBody>
  );
}
