import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsTextLarge } from '../../src/theme';

afterEach(() => jest.restoreAllMocks());

it.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.3, expected: true },
  { width: 390, fontScale: 1.3, expected: false },
  { width: 390, fontScale: 2, expected: true },
  { width: 820, fontScale: 3.5, expected: false },
])('is $expected at width $width and font scale $fontScale', ({ width, fontScale, expected }) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 844, scale: 2, fontScale });

  expect(renderHook(useIsTextLarge).result.current).toBe(expected);
});
