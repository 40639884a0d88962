import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    band: {
        minHeight: TOUCH_TARGET,
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: 14,
        paddingRight: 4,
    },
    fields: { padding: 14 },
    share: { flex: 1 },
    weekday: { flexBasis: TOUCH_TARGET, flexGrow: 1, maxWidth: "19%" },
    third: { flexBasis: "30%", flexGrow: 1 },
    low: { minHeight: TOUCH_TARGET },
});
