import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `{ width, height }` in pt, or null before layout. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // An unfocused route can report a `width` or `height` of 0.
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height }
    );
  }, []);
  return [size, handleLayout];
}
