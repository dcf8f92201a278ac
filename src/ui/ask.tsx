import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button, type ButtonKind } from './button';
import { BottomModal } from './modal';
import { useHasOpenModal } from './open-modals';
import { Text } from './text';
import { Tile, TileGroup } from './tile-group';

export interface Answer<Value> {
  value: Value;
  label: string;
  kind?: ButtonKind;
  icon?: LucideIcon;
}

export interface Question<Value> {
  title: string;
  message?: string;
  /** Shown under the message. */
  body?: ReactNode;
  answers?: readonly Answer<Value>[];
  /** A long menu's answers, by their headings. */
  groups?: Record<string, readonly Answer<Value>[]>;
  cancelLabel?: string;
}

interface Asked {
  question: Question<unknown>;
  resolve: (value: unknown) => void;
  /** Set once the user has answered, while the modal is closing. */
  given?: { value: unknown };
}

let present: ((asked: Asked) => void) | undefined;

/** Shows a menu or a question. Returns null when the user backs out. */
export function ask<Value>(question: Question<Value>): Promise<Value | null> {
  Keyboard.dismiss();
  return new Promise((resolve) => present?.({ question, resolve: resolve as Asked['resolve'] }));
}

/** Asks before something that cannot be undone. `action` labels the confirming button. */
export async function confirm(title: string, message: string, action: string): Promise<boolean> {
  return (
    (await ask({ title, message, answers: [{ value: true, label: action, kind: 'danger' }] })) ??
    false
  );
}

/** Mounted once, in the root layout. */
export function AskHost(): ReactElement | null {
  const [asked, setAsked] = useState<Asked | null>(null);
  useEffect(() => {
    present = (next) =>
      setAsked((previous) => {
        previous?.resolve(null);
        return next;
      });
  }, []);
  // iOS refuses to present a second modal, and React Native would not try again.
  const mustWait = useHasOpenModal();
  if (!asked || mustWait) return null;

  const finish = (value: unknown): void => {
    setAsked(null);
    asked.resolve(value);
  };
  // iOS cannot present a picker or another modal until this one has closed.
  const answer = (value: unknown): void =>
    Platform.OS === 'ios' ? setAsked({ ...asked, given: { value } }) : finish(value);
  const {
    title,
    message,
    body,
    answers = [],
    groups = {},
    cancelLabel = 'Cancel',
  } = asked.question;

  return (
    <BottomModal
      isQuestion
      title={title}
      visible={!asked.given}
      onClose={() => answer(null)}
      onDismiss={() => asked.given && finish(asked.given.value)}
    >
      {message ? <Text>{message}</Text> : null}
      {body}
      {Object.entries(groups).map(([heading, group]) => (
        <TileGroup key={heading} title={heading}>
          {group.map(({ value, ...tile }) => (
            <Tile key={tile.label} {...tile} onPress={() => answer(value)} />
          ))}
        </TileGroup>
      ))}
      {answers.map(({ value, ...button }, index) => (
        <Button key={index} {...button} onPress={() => answer(value)} />
      ))}
      <Button kind="quiet" label={cancelLabel} onPress={() => answer(null)} />
    </BottomModal>
  );
}
