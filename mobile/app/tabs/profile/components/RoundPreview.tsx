import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormBody } from '@/components/form/FormBody';
import { LocalPicture } from '@/components/ui/Avatar';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export interface PhotoReviewProps {
  uri: string;
  confirmed: boolean;
  onConfirm: (uri: string) => void;
}

/** The picture as others will see it. Offline it may be confirmed too, and then waits for Retry. */
export function RoundPreview(props: PhotoReviewProps & { otherAction?: ReactNode }) {
  const { uri, confirmed, onConfirm, otherAction } = props;
  return (
    <FormBody
      footer={
        <ButtonRow>
          {otherAction}
          <Button
            label="Use photo"
            className="grow"
            busy={confirmed}
            onPress={() => onConfirm(uri)}
          />
        </ButtonRow>
      }
    >
      <View
        accessible
        role="img"
        aria-label="Preview of your new photo"
        className="mt-8 h-[264px] w-[264px] self-center overflow-hidden rounded-full border border-line"
      >
        <LocalPicture uri={uri} />
      </View>
      <Text tone="soft" className="text-center">
        This is how your colleagues will see you. Use photo saves it at once.
      </Text>
    </FormBody>
  );
}
