// Native code cannot run here. Where a library ships a mock of it, that one is used.
import { jest } from "@jest/globals";

jest.mock("react-native-worklets", () =>
    jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
    jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
    jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
    jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

// It ships no mock. The push-token calls are left out, so that using one fails.
jest.mock("expo-notifications", () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
}));

// It ships no mock. Plain views keep the props, and take the events that a test fires.
jest.mock("react-native-maps", () => {
    const { createElement, useImperativeHandle } = jest.requireActual("react");
    const animateToRegion = jest.fn();
    const MapView = ({ ref, ...props }) => {
        useImperativeHandle(ref, () => ({ animateToRegion }));
        return createElement("MapView", props);
    };
    return {
        __esModule: true,
        default: Object.assign(MapView, { animateToRegion }),
        Marker: "Marker",
        Polyline: "Polyline",
        PROVIDER_GOOGLE: "google",
    };
});
