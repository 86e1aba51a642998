import { execFileSync } from 'node:child_process';

function introspectExpoConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

describe('the native configuration', () => {
  let nativeConfig;

  beforeAll(() => {
    nativeConfig = introspectExpoConfig()._internal.modResults;
  });

  const listPermissions = (predicate) =>
    nativeConfig.android.manifest.manifest['uses-permission']
      .map((element) => element.$)
      .filter(predicate)
      .map((attributes) => attributes['android:name'].replace('android.permission.', ''));

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s from the merged Android manifest', (permission) => {
    expect(listPermissions((attributes) => attributes['tools:node'] === 'remove')).toContain(
      permission,
    );
  });

  test('declares no Android permission except INTERNET', () => {
    expect(listPermissions((attributes) => attributes['tools:node'] !== 'remove')).toEqual([
      'INTERNET',
    ]);
  });

  test("has no iOS usage description except the development client's", () => {
    const keys = Object.keys(nativeConfig.ios.infoPlist);

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });
});

describe('a release configuration', () => {
  const evaluateConfig = (baseUrl) =>
    execFileSync(process.execPath, ['--print', 'require("./app.config")().name'], {
      env: { NODE_ENV: 'production', EXPO_PUBLIC_API_BASE_URL: baseUrl },
      encoding: 'utf8',
      stdio: 'pipe',
    });

  test.each([undefined, 'http://api.example.com', 'api.example.com'])('rejects %p', (baseUrl) => {
    expect(() => evaluateConfig(baseUrl)).toThrow('EXPO_PUBLIC_API_BASE_URL to be an https:// URL');
  });

  test('accepts an HTTPS address', () => {
    expect(evaluateConfig('https://api.example.com')).toBe('출근동네\n');
  });
});
