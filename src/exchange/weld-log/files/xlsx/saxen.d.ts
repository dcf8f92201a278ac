// The part of saxen that is used here. It ships no types.
declare module 'saxen' {
  export function decode(text: string): string;

  export class Parser {
    on(
      event: 'openTag',
      handler: (name: string, attributes: () => Record<string, string | undefined>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', handler: (value: string) => void): this;
    /** Both throw on XML that is not well formed. */
    write(xml: string): this;
    end(): void;
  }
}
