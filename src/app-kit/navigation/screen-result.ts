import { router, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

export interface ResultScreen<Input, Result> {
  /** Opens the screen. Gives its result, or null when the user leaves it without one. */
  open(href: Href, input: Input): Promise<Result | null>;
  /** For that screen. Null where it was reached by its address alone. */
  useInput(): ScreenInput<Input, Result> | null;
}

export interface ScreenInput<Input, Result> {
  input: Input;
  finish(result: Result | null): void;
}

/** A screen that is handed what cannot travel in an address, and answers with a result. */
export function createResultScreen<Input, Result>(): ResultScreen<Input, Result> {
  let waiting: ScreenInput<Input, Result> | null = null;
  return {
    open: (href, input) =>
      new Promise((finish) => {
        waiting?.finish(null);
        waiting = { input, finish };
        router.navigate(href);
      }),
    useInput() {
      const [request] = useState(waiting);
      useEffect(() => {
        if (waiting === request) waiting = null;
        return () => request?.finish(null);
      }, [request]);
      return request;
    },
  };
}
