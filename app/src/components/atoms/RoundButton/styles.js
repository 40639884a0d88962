import { StyleSheet } from "react-native";
import { cardShadow, palette, radius, TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: radius.round,
        alignItems: "center",
        justifyContent: "center",
    },
    gradient: { backgroundColor: palette.onGradient },
    photo: { backgroundColor: palette.card, ...cardShadow },
    disabled: { opacity: 0.35 },
    badge: {
        position: "absolute",
        top: -2,
        right: -2,
        minWidth: 18,
        paddingHorizontal: 4,
        borderRadius: radius.round,
        alignItems: "center",
        backgroundColor: palette.danger,
    },
});
