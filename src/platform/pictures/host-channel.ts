import { useEffect, useState } from 'react';

export interface HostRequest<Input, Output> {
  id: number;
  input: Input;
  resolve(output: Output): void;
  reject(error: Error): void;
}

interface HostChannel<Input, Output> {
  request(input: Input): Promise<Output>;
  useRequest(): HostRequest<Input, Output> | null;
}

/** Lets code outside React send a request to a view that is mounted once, in the root layout. */
export function createHostChannel<Input, Output>(): HostChannel<Input, Output> {
  let present: ((request: HostRequest<Input, Output> | null) => void) | undefined;
  let lastId = 0;
  return {
    request: (input) =>
      new Promise<Output>((resolve, reject) => {
        if (!present) throw new Error('The picture host is not mounted.');
        present({ id: ++lastId, input, resolve, reject });
      }).finally(() => present?.(null)),

    useRequest() {
      const [request, setRequest] = useState<HostRequest<Input, Output> | null>(null);
      useEffect(() => {
        present = setRequest;
      }, []);
      return request;
    },
  };
}
