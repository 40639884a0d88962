import { StyleSheet } from "react-native";
import { palette, radius, TOUCH_TARGET } from "../../../theme";

const outlined = (borderColor) => ({ borderWidth: 1, borderColor, backgroundColor: palette.card });

export const styles = StyleSheet.create({
    button: {
        minHeight: 50,
        paddingHorizontal: 16,
        paddingVertical: 6,
        borderRadius: radius.control,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        overflow: "hidden",
    },
    main: { backgroundColor: palette.action },
    outline: outlined(palette.action),
    plain: { paddingHorizontal: 8 },
    danger: { backgroundColor: palette.danger },
    dangerOutline: outlined(palette.danger),
    small: { minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
    fill: { flex: 1 },
    disabled: { backgroundColor: palette.disabled, borderColor: palette.divider },
    title: { flexShrink: 1 },
});
