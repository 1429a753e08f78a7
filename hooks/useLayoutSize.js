import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is the view's `{ width, height }` in pt, or null at first. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // A covered screen can report an empty layout.
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height }
    );
  }, []);
  return [size, handleLayout];
}
