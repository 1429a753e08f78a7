import { createContext, runInContext } from 'node:vm';

import { unpackWorklet } from '../../scripts/unpackWorklet';

/**
 * Returns `worklet` compiled in a new context, as on a phone's UI thread. There, a variable that
 * was not captured and a call to a function that is not a worklet both throw. Jest and browsers
 * otherwise hide these two errors.
 */
export function isolateWorklet(worklet) {
  const context = createContext();
  return unpackWorklet(worklet, (code) => runInContext(code, context));
}
