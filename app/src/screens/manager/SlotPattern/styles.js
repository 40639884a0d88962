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
    quarter: { width: "24%" },
    third: { flexBasis: "30%", flexGrow: 1 },
    low: { minHeight: TOUCH_TARGET },
});
