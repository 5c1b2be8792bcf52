import type { ReactNode } from 'react';
import { Modal } from 'react-native';

const stayOpen = () => {};

/** Android lets a hardware keyboard reach invisible views, unless another window has the focus. */
export function LockWindow({ children }: { children: ReactNode }) {
  return (
    <Modal onRequestClose={stayOpen} transparent statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );
}
