import { StyleSheet } from "react-native";
import { palette } from "../../../theme";

export const styles = StyleSheet.create({
    summary: { flexDirection: "row", alignItems: "center", gap: 8, padding: 14, paddingLeft: 0 },
    foot: { paddingVertical: 2, borderTopWidth: 1, borderColor: palette.divider },
    terms: { paddingVertical: 8 },
});
