/** Works each text out once, for long lists that hold few different values. */
export function remembering<Result>(workOut: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    let result = known.get(text);
    if (result === undefined) known.set(text, (result = workOut(text)));
    return result;
  };
}
