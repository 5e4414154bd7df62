/** An error whose `code` tells the layers above what to say about it. */
export function deviceError(code, message = code) {
  return Object.assign(new Error(message), { code });
}
