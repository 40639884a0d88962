import * as Location from "expo-location";

export const location = {
    isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted,
    askPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    position: async () => {
        const { coords } = await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
        });
        return { lat: coords.latitude, lng: coords.longitude };
    },
};
