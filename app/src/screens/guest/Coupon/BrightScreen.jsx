import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useDevice } from "../../../services/device";

// Keeps the screen lit and bright while mounted.
const BrightScreen = () => {
    const { brightness } = useDevice();
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    useEffect(() => {
        brightness.raise();
        // iOS would carry the raised level into other apps.
        const subscription = AppState.addEventListener("change", (state) =>
            state === "active" ? brightness.raise() : brightness.restore(),
        );
        return () => {
            subscription.remove();
            brightness.restore();
        };
    }, [brightness]);
    return null;
};

export default BrightScreen;
