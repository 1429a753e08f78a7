/** Does not compare with `Object.prototype`, because `value` can come from another VM context. */
function isPlainObject(value) {
  if (typeof value !== 'object' || value === null) return false;
  const prototype = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

/**
 * Returns `worklet` as a phone's UI thread receives it. It and each worklet that it captures are
 * compiled separately by `evaluateCode`, and bound to a copy of their closure. A captured function
 * that is not a worklet throws when it is called.
 */
export function unpackWorklet(worklet, evaluateCode) {
  function unpackValue(value) {
    if (typeof value === 'function' && value.__workletHash) {
      return evaluateCode(`(${value.__initData.code})`).bind({
        __closure: unpackValue(value.__closure),
      });
    }
    if (typeof value === 'function') {
      return () => {
        throw new Error(`A worklet called ${value.name}, which lacks the 'worklet' directive`);
      };
    }
    if (Array.isArray(value)) return value.map(unpackValue);
    if (!isPlainObject(value)) return value;
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [key, unpackValue(field)])
    );
  }
  return unpackValue(worklet);
}
