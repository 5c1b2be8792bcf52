import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocked } from '@/hooks/auth/lock';

import { AwayCover } from './AwayCover';
import { IconButton } from './Button';
import { Heading } from './Text';
import { useCloseOnBack } from './useCloseOnBack';

export interface SheetProps {
  title: string;
  open: boolean;
  onClose: () => void;
  /** On iOS, runs once the sheet has gone and another window may open. */
  onDismiss?: () => void;
  /** Takes the whole height, for a list that scrolls by itself and is searched with the keyboard. */
  tall?: boolean;
  children?: ReactNode;
}

/** A bottom sheet for a menu or a question. */
export function Sheet({ title, open, onClose, onDismiss, tall, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const locked = useLocked();
  useCloseOnBack(open && !locked, onClose);
  // A modal is a window of its own, above the lock, and would be seen fading out.
  if (locked) return null;
  return (
    <Modal
      aria-label={title}
      visible={open}
      onRequestClose={onClose}
      onDismiss={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View className="flex-1 justify-end bg-ink/50" style={{ paddingTop: insets.top }}>
        <View
          aria-hidden
          className={tall ? 'h-12' : 'min-h-12 flex-1'}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          className={`w-full max-w-column self-center rounded-t-sheet bg-white ${tall ? 'flex-1' : 'shrink'}`}
        >
          <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-line-strong" />
          <View className="flex-row items-center gap-2 pl-5 pr-4 pt-1">
            <Heading level={2} className="min-w-0 flex-1 py-2">
              {title}
            </Heading>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView
              className="grow-0"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: 12,
                padding: 20,
                paddingTop: 8,
                paddingBottom: insets.bottom + 20,
              }}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </View>
      <AwayCover />
    </Modal>
  );
}
