import { View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { ApiError } from '@/hooks/api/api-error';
import type { ChangeStatus as Status } from '@/hooks/api/writes/useChange';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export const MAY_BE_SAVED = 'This may have been saved';

function Unconfirmed({ title }: { title: string }) {
  useAnnouncement(title);
  return (
    <View role="status">
      <Panel tint="amber">
        <View>
          <Text size="small" weight="semibold" tone="amber">
            {title}
          </Text>
          <Text size="small" tone="amber">
            No answer came. The app finds out as soon as the server answers.
          </Text>
        </View>
      </Panel>
    </View>
  );
}

const wordsForSaving = { unconfirmed: MAY_BE_SAVED, notSaved: 'Not saved' };

export type StatusWords = typeof wordsForSaving;

interface Props {
  /** A change or a form. */
  of: { status: Status; error?: Pick<ApiError, 'code' | 'message'> };
  /** Other words, where nothing is being saved. */
  words?: StatusWords;
}

/** What is known of a write that has not been saved for certain. */
export function ChangeStatus({ of: { status, error }, words = wordsForSaving }: Props) {
  const wasLost = error?.code === 'not_saved';
  return (
    <>
      {status === 'unconfirmed' && <Unconfirmed title={words.unconfirmed} />}
      <ErrorText message={wasLost ? `${words.notSaved}. ${error.message}` : error?.message} />
    </>
  );
}
