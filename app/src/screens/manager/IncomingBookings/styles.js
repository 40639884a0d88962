import { StyleSheet } from "react-native";
import { narrowColumn, palette } from "../../../theme";

export const styles = StyleSheet.create({
    dayBar: {
        justifyContent: "center",
        backgroundColor: palette.bar,
        boxShadow: `inset 0 -1px ${palette.divider}`,
    },
    days: { ...narrowColumn, paddingHorizontal: 14 },
    label: { marginTop: 4, marginBottom: -4 },
    empty: { paddingVertical: 24, paddingHorizontal: 16 },
    summary: { gap: 2 },
});
