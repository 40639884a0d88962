import { StyleSheet } from "react-native";
import { narrowColumn, palette } from "../../../theme";

export const styles = StyleSheet.create({
    dayBar: {
        justifyContent: "center",
        backgroundColor: palette.bar,
        boxShadow: `inset 0 -1px ${palette.divider}`,
    },
    days: { ...narrowColumn, paddingHorizontal: 14, paddingVertical: 4 },
    middle: { justifyContent: "center" },
});
