/** Returns a value holder whose subscribers are called with the value on every `setValue`. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
