import { captureRef } from 'react-native-view-shot';

import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('captures a JPEG in memory, without resampling', async () => {
  const view = {};
  captureRef.mockResolvedValue('cGl4ZWxz');
  expect(await viewCapture.captureView(view)).toBe('cGl4ZWxz');
  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'jpg',
    quality: expect.any(Number),
    result: 'base64',
  });
});
