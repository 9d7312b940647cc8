/** The permissions that the app uses and that no library declares. */
export const ANDROID_PERMISSIONS = ['android.permission.SCHEDULE_EXACT_ALARM'];

/** Unused permissions that the native template or a library's manifest would merge in. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's template and config plugins, expo-file-system and expo-image-picker.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',

  // NetInfo, which skips the Wi-Fi details without it.
  'android.permission.ACCESS_WIFI_STATE',

  // androidx.biometric, through expo-secure-store. The token is stored without `requireAuthentication`.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',

  // Firebase Messaging and Install Referrer, through expo-notifications. Reminders are local.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',

  // ShortcutBadger, through expo-notifications. The app sets no badge count.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
