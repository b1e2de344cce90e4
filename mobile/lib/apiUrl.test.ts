import { parseApiUrl } from './apiUrl';

test('removes the trailing slash of an https address', () => {
  expect(parseApiUrl('https://api.cornerpost.example/')).toBe('https://api.cornerpost.example');
});

test.each(['http://api.cornerpost.example', 'api.cornerpost.example', 'https://', '', undefined])(
  'refuses %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
  },
);
