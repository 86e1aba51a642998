const { version } = require('./package.json');

const NAVY = '#071A3D';
const BLUE = '#1769E0';
const APPLICATION_ID = 'kr.chulgeundongne.app';
const BUILD_NUMBER = 1;

const INTER_FONTS = ['400Regular', '600SemiBold', '700Bold'].map((style) => ({
  path: `./node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  weight: parseInt(style, 10),
}));

// Libraries declare these in their own manifests, which Gradle merges into the app's.
const BLOCKED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

/** Expo CLI sets NODE_ENV to production whenever it bundles a release. */
function assertReleaseApiBaseUrl({ NODE_ENV, EXPO_PUBLIC_API_BASE_URL: baseUrl = '' }) {
  const isHttpsUrl = URL.canParse(baseUrl) && new URL(baseUrl).protocol === 'https:';
  if (NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_BASE_URL to be an https:// URL; got "${baseUrl}".`,
    );
  }
}

module.exports = () => {
  assertReleaseApiBaseUrl(process.env);

  return {
    name: '출근동네',
    slug: 'chulgeun-dongne',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        backgroundColor: BLUE,
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
      },
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'ko' },
    },
    plugins: [
      '@react-native-vector-icons/ionicons',
      '@rnmapbox/maps',
      ['expo-localization', { supportedLocales: ['ko'] }],
      [
        'expo-splash-screen',
        { backgroundColor: NAVY, image: './assets/splash.png', imageWidth: 96 },
      ],
      // One embedded family with three weights. Android registers a font that is loaded at run
      // time for the regular weight only, and Hangul, from the system font, needs fontWeight.
      [
        'expo-font',
        {
          android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
          ios: { fonts: INTER_FONTS.map((font) => font.path) },
        },
      ],
    ],
  };
};
