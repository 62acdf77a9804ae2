const path = require('node:path');
const { version } = require('./package.json');

const BUNDLE_IDENTIFIER = 'sg.serambi.app';
const ANDROID_WIDGET_NAME = 'DoorWidget';
const ACCENT_COLOR = '#C9353B';
const CAMERA_PERMISSION =
  'Serambi uses the camera to scan your estate’s QR code and to take photos.';
const MICROPHONE_PERMISSION = 'Serambi uses the microphone so that you can talk to a visitor.';
const FACE_ID_PERMISSION = 'Serambi uses Face ID to sign you in.';

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  const resolveAsset = (fileName) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`;
  const mediaPermissions = {
    cameraPermission: CAMERA_PERMISSION,
    microphonePermission: MICROPHONE_PERMISSION,
  };

  return {
    name: 'Serambi',
    slug: 'serambi',
    scheme: 'serambi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    ios: {
      bundleIdentifier: BUNDLE_IDENTIFIER,
      infoPlist: {
        // Cached resident data must not reach a cloud backup.
        RCTAsyncStorageExcludeFromBackup: true,
        // An answered call continues when the resident switches to another app.
        UIBackgroundModes: ['audio'],
        // The share sheet's Save Image requires it.
        NSPhotoLibraryAddUsageDescription:
          'Serambi saves a pass or a photo when you choose Save Image.',
      },
      appleTeamId: process.env.APPLE_TEAM_ID,
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
        'com.apple.security.application-groups': [`group.${BUNDLE_IDENTIFIER}`],
      },
    },
    android: {
      package: BUNDLE_IDENTIFIER,
      // Cached resident data must not reach a cloud backup.
      allowBackup: false,
      blockedPermissions: [
        // The WebRTC plugin requests it, but the app never draws over other apps.
        'android.permission.SYSTEM_ALERT_WINDOW',
        // expo-brightness requests it for the system's level; the app changes only its window's.
        'android.permission.WRITE_SETTINGS',
      ],
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: ACCENT_COLOR,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['@config-plugins/react-native-webrtc', mediaPermissions],
      ['expo-camera', mediaPermissions],
      [
        'expo-image-picker',
        { ...mediaPermissions, photosPermission: 'Serambi uses only the photos that you choose.' },
      ],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
      ['expo-localization', { supportedLocales: ['en', 'zh-Hans', 'ms'] }],
      ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: ACCENT_COLOR }],
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('splash-icon.png'),
          imageWidth: 120,
          backgroundColor: '#FFF8F5',
          dark: { backgroundColor: '#0C1624' },
        },
      ],
      [
        '@bacons/apple-targets',
        { root: path.relative(projectRoot, path.join(__dirname, 'targets')) },
      ],
      [
        'react-native-android-widget',
        {
          fonts: [
            require.resolve(
              '@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf',
            ),
            require.resolve(
              '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
            ),
          ],
          widgets: [
            {
              name: ANDROID_WIDGET_NAME,
              label: 'Serambi',
              minWidth: '180dp',
              minHeight: '56dp',
              targetCellWidth: 4,
              targetCellHeight: 2,
              resizeMode: 'horizontal|vertical',
              previewImage: resolveAsset('widget-preview.png'),
            },
          ],
        },
      ],
      [require.resolve('./plugins/with-widget-provider'), { widgetName: ANDROID_WIDGET_NAME }],
    ],
  };
};
