import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { CoverProps } from './types';

/** A modal, so that the keyboard cannot reach the screen under it. */
export function Cover({ label, onEscape, children }: CoverProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onEscape}>
      {children}
    </Modal>
  );
}
