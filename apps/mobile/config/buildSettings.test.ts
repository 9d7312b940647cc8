import { parseStoreBuildSettings } from './buildSettings';

const VALID_ENVIRONMENT = { EXPO_PUBLIC_API_URL: 'https://api.lintel.app', BUILD_NUMBER: '7' };

it('uses the default application id', () => {
  expect(parseStoreBuildSettings(VALID_ENVIRONMENT)).toEqual({
    applicationId: 'app.lintel.mobile',
    buildNumber: 7,
  });
});

it('takes the application id from APPLICATION_ID', () => {
  const settings = parseStoreBuildSettings({ ...VALID_ENVIRONMENT, APPLICATION_ID: 'org.lintel.beta' });

  expect(settings.applicationId).toBe('org.lintel.beta');
});

it('names every missing variable', () => {
  expect(() => parseStoreBuildSettings({})).toThrow(
    /EXPO_PUBLIC_API_URL: Required.*\n.*BUILD_NUMBER: Required/,
  );
});

it('treats an empty variable as unset', () => {
  expect(() => parseStoreBuildSettings({ ...VALID_ENVIRONMENT, BUILD_NUMBER: '' })).toThrow(
    'BUILD_NUMBER: Required',
  );
});

it.each(['https://lintel.app:8443/api', 'https://test.lintel.app', 'https://counterexample.org'])(
  'accepts the API URL %s',
  (url) => {
    expect(() => parseStoreBuildSettings({ ...VALID_ENVIRONMENT, EXPO_PUBLIC_API_URL: url })).not.toThrow();
  },
);

it.each([
  ['EXPO_PUBLIC_API_URL', 'api.lintel.app', 'https://'],
  ['EXPO_PUBLIC_API_URL', 'http://api.lintel.app', 'https://'],
  ['EXPO_PUBLIC_API_URL', 'https://api.example.com', 'placeholder'],
  ['EXPO_PUBLIC_API_URL', 'https://api.your-domain.com', 'placeholder'],
  ['EXPO_PUBLIC_API_URL', 'https://api.lintel.test', 'placeholder'],
  ['EXPO_PUBLIC_API_URL', 'https://localhost:3000', 'local name'],
  ['EXPO_PUBLIC_API_URL', 'https://192.168.1.20', 'IP address'],
  ['EXPO_PUBLIC_API_URL', 'https://api.lintel.app/', 'trailing slash'],
  ['EXPO_PUBLIC_API_URL', 'https://user:secret@api.lintel.app', 'credentials'],
  ['BUILD_NUMBER', '0', 'integer from 1'],
  ['BUILD_NUMBER', '1.0.3', 'integer from 1'],
  ['BUILD_NUMBER', '202701080700', 'integer from 1'],
  ['APPLICATION_ID', 'com.example.lintel', 'placeholder'],
  ['APPLICATION_ID', 'app.lintel-mobile', 'letters, digits and dots'],
])('refuses %s=%s', (name, value, expectedReason) => {
  expect(() => parseStoreBuildSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`${name}: .*${expectedReason}`),
  );
});
