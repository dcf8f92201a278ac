/** What an Expo module rejects with. Both phones derive the code from the exception's class name. */
export function codedError(exception: string, message: string) {
  const words = exception.replace(/Exception$/, '').replace(/(.)([A-Z])/g, '$1_$2');
  return Object.assign(new Error(message), { code: `ERR_${words.toUpperCase()}` });
}
