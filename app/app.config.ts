import type { ExpoConfig } from 'expo/config';

const { env } = process;
const appId = env.APP_ID ?? 'app.routecrew';
const serverUrl = new URL(
  env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:4000',
);
const linkHosts = serverUrl.protocol === 'https:' ? [serverUrl.host] : [];
const gpxType = 'com.topografix.gpx';

const locationReason =
  'Your position shows courses near you, records your run and times each turn cue.';

// Its plugin throws when it has no URL scheme.
const googleSignIn: ExpoConfig['plugins'] = env.GOOGLE_IOS_URL_SCHEME
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: env.GOOGLE_IOS_URL_SCHEME },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: 'Route Crew',
  slug: 'running-route-crew',
  version: '0.1.0',
  scheme: 'routecrew',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: appId,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map(host => `applinks:${host}`),
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'GPX',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [gpxType],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: gpxType,
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['gpx'],
            'public.mime-type': ['application/gpx+xml'],
          },
        },
      ],
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      backgroundColor: '#e86a1e',
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        // Many file managers report a GPX file as plain bytes.
        data: ['application/gpx+xml', 'application/octet-stream'].map(
          mimeType => ({ scheme: 'content', mimeType }),
        ),
      },
      ...linkHosts.map(host => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['DEFAULT', 'BROWSABLE'],
        data: [{ scheme: 'https', host, pathPrefix: '/c/' }],
      })),
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/images/favicon.png',
    themeColor: '#e86a1e',
  },
  experiments: { baseUrl: env.WEB_BASE_URL },
  extra: { hasMapKey: Boolean(env.GOOGLE_MAPS_API_KEY) },
  plugins: [
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationReason,
        locationAlwaysAndWhenInUsePermission: locationReason,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'The photos that you choose are posted to your crew.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
    'expo-background-task',
    'expo-notifications',
    'expo-widgets',
    ...googleSignIn,
  ],
};

export default config;
