// A browser shrinks the page for its keyboard (`interactive-widget` in index.html). There the
// keyboard library hears no event, and would only set up its animations for every screen.
import type { ReactNode } from 'react';

import type { AboveKeyboardProps } from './types';

export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

export const AboveKeyboard = ({ children }: AboveKeyboardProps): ReactNode => children;
