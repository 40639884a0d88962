import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    // A full touch target that leaves the row as low as one without it.
    action: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        marginVertical: -12,
        alignItems: "flex-end",
        justifyContent: "center",
    },
});
