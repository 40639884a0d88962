import { StyleSheet } from "react-native";

// Four tools and three lines to a row. One whose label outgrows its share moves down whole.
export const styles = StyleSheet.create({
    tool: { flexGrow: 1, minWidth: "24%", alignItems: "center", gap: 4, paddingVertical: 12 },
    line: { flexGrow: 1, minWidth: "31%" },
});
