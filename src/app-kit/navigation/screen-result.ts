import { router, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

export interface ResultScreen<Input, Result> {
  /** Opens the screen. Returns its result, or null when the user leaves it without one. */
  open(href: Href, input: Input): Promise<Result | null>;
  /** Call this in the opened screen. Null if it was reached directly by its URL. */
  useInput(): ScreenInput<Input, Result> | null;
}

export interface ScreenInput<Input, Result> {
  input: Input;
  finish(result: Result | null): void;
}

/** Links a caller to a screen that takes input which a URL cannot carry, and returns a result. */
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
