import { StyleSheet } from "react-native";
import { palette, radius, TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    stepper: {
        borderRadius: radius.tag,
        overflow: "hidden",
        backgroundColor: palette.card,
        boxShadow: `inset 0 0 0 1px ${palette.divider}`,
    },
    end: {
        width: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        alignSelf: "stretch",
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: palette.action,
    },
    disabled: { backgroundColor: palette.divider },
    value: { minWidth: 60, flexGrow: 1 },
});
