import { openSettings } from "expo-linking";
import * as Location from "expo-location";

export const location = {
    isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted,
    askPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    openSettings,
    position: async ({ mayPrompt }) => {
        const { coords } = await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
            // Android's offer to switch location on.
            mayShowUserSettingsDialog: mayPrompt,
        });
        return { lat: coords.latitude, lng: coords.longitude };
    },
};
