import { StyleSheet } from "react-native";
import { GUTTER, narrowColumn, palette } from "../../../theme";

export const styles = StyleSheet.create({
    bar: {
        marginTop: "auto",
        backgroundColor: palette.bar,
        borderTopWidth: 1,
        borderTopColor: palette.divider,
    },
    content: { ...narrowColumn, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
