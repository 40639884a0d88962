const API_URL = process.env.API_URL ?? "";
const MAPS_KEYS = {
    android: process.env.GOOGLE_MAPS_ANDROID_KEY,
    ios: process.env.GOOGLE_MAPS_IOS_KEY,
};

if (!/^https?:\/\/./.test(API_URL)) {
    throw new Error(
        "Set API_URL to the address of the Soraseki API, such as https://api.example.com",
    );
}

const IDENTIFIER = "app.soraseki";
const BRAND_BLUE = "#455DFC";

const REASONS = {
    en: {
        CFBundleDisplayName: "Soraseki",
        NSLocationWhenInUseUsageDescription:
            "Soraseki uses your location to find restaurants near you.",
        NSPhotoLibraryUsageDescription:
            "Soraseki uploads the photos that you choose for a restaurant or a report.",
    },
    ja: {
        CFBundleDisplayName: "ソラセキ",
        NSLocationWhenInUseUsageDescription: "近くのお店を探すために現在地を使用します。",
        NSPhotoLibraryUsageDescription:
            "選んだ写真を店舗ページやレポートに掲載するために使用します。",
    },
};

const localeOf = (ios) => ({ ios, android: { app_name: ios.CFBundleDisplayName } });

// Libraries and Expo's template ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
    "WRITE_SETTINGS",
];

export default {
    name: "Soraseki",
    slug: "soraseki",
    scheme: "soraseki",
    version: "1.1.0",
    platforms: ["ios", "android"],
    // iPads, and tablets from Android 16 on, still turn.
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: "./src/assets/icon.png",
    locales: { en: localeOf(REASONS.en), ja: localeOf(REASONS.ja) },
    ios: {
        bundleIdentifier: IDENTIFIER,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: { CFBundleAllowMixedLocalizations: true, ...REASONS.en },
    },
    android: {
        package: IDENTIFIER,
        adaptiveIcon: {
            foregroundImage: "./src/assets/adaptive-icon.png",
            monochromeImage: "./src/assets/adaptive-icon.png",
            backgroundColor: BRAND_BLUE,
        },
        // The offline copy holds a diner's bookings, and the server can always send it again.
        allowBackup: false,
        blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
        ["expo-image-picker", { cameraPermission: false, microphonePermission: false }],
        ["expo-localization", { supportedLocales: Object.keys(REASONS) }],
        [
            "expo-location",
            {
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
            },
        ],
        ["expo-notifications", { icon: "./src/assets/notification-icon.png", color: BRAND_BLUE }],
        ["expo-secure-store", { faceIDPermission: false }],
        [
            "expo-splash-screen",
            { image: "./src/assets/splash-icon.png", imageWidth: 180, backgroundColor: BRAND_BLUE },
        ],
        [
            "react-native-maps",
            { androidGoogleMapsApiKey: MAPS_KEYS.android, iosGoogleMapsApiKey: MAPS_KEYS.ios },
        ],
    ],
    extra: {
        apiUrl: API_URL.replace(/\/+$/, ""),
        hasMapsKey: { android: Boolean(MAPS_KEYS.android), ios: Boolean(MAPS_KEYS.ios) },
    },
};
