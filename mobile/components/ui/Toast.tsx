import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, floatingShadow } from '@/constants/theme';
import { useLocked } from '@/hooks/auth/lock';
import { announce } from '@/utils/announce';
import { haptics } from '@/utils/haptics';

import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 2500;
const FAILURE_SHOWN_MS = 8000;
const ABOVE_TAB_BAR = 100;

const useToast = create<{ toast?: { message: string; failed?: boolean } }>(() => ({}));

/** Confirms that a change went through: briefly on screen, aloud, and with a haptic. */
export function confirmSuccess(message: string) {
  useToast.setState({ toast: { message } });
  haptics.success();
}

/** Tells of a failure whose own screen is no longer in view. */
export function reportFailure(message: string) {
  useToast.setState({ toast: { message, failed: true } });
  haptics.failure();
}

/** A confirmation gives way to the next touch, or it would seem to speak of the next screen. */
export function dismissConfirmation() {
  if (!useToast.getState().toast?.failed) useToast.setState({ toast: undefined });
}

export function Toast() {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  const locked = useLocked();

  useEffect(() => {
    if (!toast || locked) return;
    announce(toast.message);
    const shownMs = toast.failed ? FAILURE_SHOWN_MS : SHOWN_MS;
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), shownMs);
    return () => clearTimeout(timer);
  }, [toast, locked]);
  // One left from the last session is not for this user.
  useEffect(() => useToast.setState({ toast: undefined }), []);

  return (
    <View
      role="status"
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + ABOVE_TAB_BAR, pointerEvents: 'none' }}
    >
      {toast && (
        <View
          className="max-w-full flex-row items-center gap-2 rounded-bar bg-ink px-4 py-2.5"
          style={{ boxShadow: floatingShadow }}
        >
          {toast.failed ? (
            <Icon name="alert-circle" color={colors.red.line} />
          ) : (
            <Icon name="checkmark-circle" color={colors.green.line} />
          )}
          <Text weight="semibold" tone="white" className="shrink">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}
