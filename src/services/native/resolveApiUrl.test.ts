import { Platform } from 'react-native';
import { resolveApiUrl } from './resolveApiUrl';

afterEach(() => jest.restoreAllMocks());

describe('in a debug build', () => {
  it.each([
    ['android', 'http://10.0.2.2:4000'],
    ['ios', 'http://localhost:4000'],
  ] as const)('defaults to the development server on %s', (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);

    expect(resolveApiUrl('')).toBe(expected);
  });

  it('accepts an HTTP URL', () => {
    expect(resolveApiUrl('http://localhost:4100')).toBe(
      'http://localhost:4100',
    );
  });
});

describe('in a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(global, '__DEV__', false);
  });

  it.each([undefined, '', 'http://api.example.com'])('refuses %p', url => {
    expect(() => resolveApiUrl(url)).toThrow(
      'API_URL must start with https://',
    );
  });

  it('removes the trailing slash', () => {
    expect(resolveApiUrl('https://api.example.com/')).toBe(
      'https://api.example.com',
    );
  });
});
