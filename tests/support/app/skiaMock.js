import { readFileSync } from 'node:fs';

/** Returns Skia's own Jest mock, with a real typeface so that labels have their true widths. */
export function createSkiaMock() {
  jest.doMock('@shopify/react-native-skia/lib/module/Platform', () => ({
    Platform: { OS: 'web' },
  }));
  const skia = require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit);
  const fontBytes = readFileSync(
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')
  );
  const typeface = skia.Skia.Typeface.MakeFreeTypeFaceFromData(skia.Skia.Data.fromBytes(fontBytes));
  return { ...skia, useTypeface: () => typeface };
}
