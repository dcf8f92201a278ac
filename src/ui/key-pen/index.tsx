import type { KeyPenProps } from './types';

/** React Native gives a view no key events on phones. */
export const KeyPen: (props: KeyPenProps) => null = () => null;
