import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'app.familymemorialphoto';
const RECORD_STORAGE_MB = 512;
const mark = './assets/mark.png';
const photosPermission = 'Add family photos, and sort them by the dates that they were taken.';
const banglaName = 'পরিবারের স্মৃতির ছবি';

/** Android caps AsyncStorage at 6 MB, which a few hundred long stories would fill. */
function withRoomForRecords(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(RECORD_STORAGE_MB),
    );
    return gradle;
  });
}

export default withRoomForRecords({
  name: 'Family Memorial Photo',
  slug: 'family-memorial-photo',
  version: '0.1.0',
  // Google returns from sign-in to a scheme named after the app's id.
  scheme: APP_ID,
  icon: './assets/icon.png',
  // What the system shows, outside the app's own screens.
  locales: {
    bn: {
      android: { app_name: banglaName },
      ios: {
        CFBundleDisplayName: banglaName,
        NSPhotoLibraryUsageDescription: 'পরিবারের ছবি যোগ করতে, আর তোলার তারিখ অনুযায়ী সাজাতে।',
        NSLocalNetworkUsageDescription: 'বাড়ির নেটওয়ার্কে থাকা পরিবারের সার্ভারে পৌঁছাতে।',
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Reach your family’s server on your home network.',
    },
  },
  android: {
    package: APP_ID,
    // A copy in the phone's cloud backup would outlive sign-out and account deletion.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: mark, monochromeImage: mark, backgroundColor: '#000000' },
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Only the browser build sets it: Expo would put it in a phone's asset paths too, unsupported.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    [
      'expo-image-picker',
      { photosPermission, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        // The album grid has its own way to allow more photos.
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'bn'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: mark, backgroundColor: '#000000', imageWidth: 256 }],
  ],
});
