import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';

import { layout } from '../layout';
import { doubleTapGuard } from './guard';

/** When the system saw the touch. Phones and browsers spell it differently. */
const timeOf = (event: GestureResponderEvent): number =>
  event.nativeEvent.timestamp ?? event.timeStamp;

function down(event: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = event.nativeEvent;
  doubleTapGuard.touchDown({ x, y }, timeOf(event));
}

const up = (event: GestureResponderEvent): void => doubleTapGuard.touchUp(timeOf(event));

/** Stops a field that has just appeared under the finger from taking the focus or a selection. */
function keepFocus(event: GestureResponderEvent): void {
  if (doubleTapGuard.isInSecondTap()) event.preventDefault();
}

/** A browser's pointer events cover the mouse too. Phones send none. */
const LISTENERS: object =
  Platform.OS === 'web'
    ? { onPointerDown: down, onPointerUp: up, onPointerCancel: up, onMouseDown: keepFocus }
    : { onTouchStart: down, onTouchEnd: up, onTouchCancel: up };

/** Tells the guard of every touch inside it. React passes on those of a modal as well. */
export function TouchListener({ children }: { children: ReactNode }): ReactElement {
  return (
    <View {...LISTENERS} style={layout.fill}>
      {children}
    </View>
  );
}

/**
 * On a phone only a finger's press has touches. In a browser a key's click has a count of 0, and a
 * screen reader's has its button still down.
 */
function isByPointer(event: GestureResponderEvent): boolean {
  const press: { touches?: unknown; detail?: number; buttons?: number } = event.nativeEvent;
  return press.touches !== undefined || (Boolean(press.detail) && !press.buttons);
}

/** Whether a `Pressable`'s press counts. A keyboard's and a screen reader's always do. */
export function admitPress(event: GestureResponderEvent, repeatable?: string): boolean {
  return !isByPointer(event) || doubleTapGuard.admitPress(timeOf(event), repeatable);
}
