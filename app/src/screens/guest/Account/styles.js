import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../../theme";

export const styles = StyleSheet.create({
    greeting: { flexDirection: "row", alignItems: "center", gap: 12, padding: 16 },
    logo: { width: 44, height: 60 },
    benefits: { padding: 16 },
    waysIn: { marginTop: 4 },
    wayIn: { flexGrow: 1, minWidth: "48%" },
    name: { flexShrink: 1 },
    languageRow: { paddingHorizontal: 14, paddingVertical: 5, rowGap: 0 },
    languageLabel: { minHeight: TOUCH_TARGET, flexGrow: 1 },
});
