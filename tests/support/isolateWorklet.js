import { createContext, runInContext } from 'node:vm';

function isPlainObject(value) {
  const prototype = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

function copyCapturedValue(value, context) {
  if (typeof value === 'function' && value.__workletHash) {
    const __closure = copyCapturedValue(value.__closure, context);
    return runInContext(`(${value.__initData.code})`, context).bind({ __closure });
  }
  if (typeof value === 'function') {
    return () => {
      throw new Error(`A worklet called ${value.name}, which lacks the 'worklet' directive`);
    };
  }
  if (Array.isArray(value)) return value.map((element) => copyCapturedValue(element, context));
  if (typeof value !== 'object' || value === null || !isPlainObject(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, copyCapturedValue(field, context)])
  );
}

/**
 * Returns `worklet` as a phone's UI thread runs it: compiled in a new context, with a copy of its
 * closure. There, a variable that was not captured and a call to a function that is not a worklet
 * both throw. Jest and browsers otherwise hide these two errors.
 */
export function isolateWorklet(worklet) {
  return copyCapturedValue(worklet, createContext());
}
