import { StyleSheet } from "react-native";
import { palette, radius, TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    target: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: "100%",
        justifyContent: "center",
    },
    chip: {
        minHeight: 36,
        paddingHorizontal: 12,
        justifyContent: "center",
        borderRadius: radius.chip,
        borderWidth: 1,
        borderColor: "#D0D0D0",
        backgroundColor: palette.card,
    },
    on: { backgroundColor: palette.accent, borderColor: palette.accent },
    title: { fontSize: 13, flexShrink: 1 },
});
