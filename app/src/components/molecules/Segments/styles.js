import { StyleSheet } from "react-native";
import { narrowColumn, palette } from "../../../theme";

export const styles = StyleSheet.create({
    bar: {
        justifyContent: "center",
        backgroundColor: palette.bar,
        borderBottomWidth: 1,
        borderBottomColor: palette.divider,
    },
    tabs: { ...narrowColumn, paddingHorizontal: 8 },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        paddingHorizontal: 4,
        minHeight: 46,
        justifyContent: "center",
        paddingTop: 3,
        borderBottomWidth: 3,
        borderBottomColor: "transparent",
    },
    chosen: { borderBottomColor: palette.action },
});
