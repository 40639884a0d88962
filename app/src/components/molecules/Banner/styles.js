import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    banner: { padding: 16, gap: 10, borderRadius: radius.card },
    disc: {
        width: 60,
        height: 60,
        borderRadius: radius.round,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: palette.onGradient,
    },
});
