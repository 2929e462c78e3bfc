/**
 * Returns a function that calls `send` only with a value that differs from the last one sent. After
 * a failure, which is logged with `valueName`, the next value is sent in any case.
 */
export function createChangeSender<Value>(
  valueName: string,
  send: (value: Value) => Promise<void>,
): (value: Value) => void {
  let sentJson: string | null = null;
  return (value) => {
    const json = JSON.stringify(value);
    if (json === sentJson) {
      return;
    }
    sentJson = json;
    send(value).catch((error: unknown) => {
      sentJson = null;
      console.warn(`Failed to send the ${valueName} to the system`, error);
    });
  };
}
