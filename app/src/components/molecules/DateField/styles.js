import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    box: {
        minHeight: 48,
        flexDirection: "row",
        alignItems: "center",
        gap: 8,
        paddingHorizontal: 12,
        borderWidth: 1,
        borderRadius: radius.control,
        borderColor: palette.inputBorder,
        backgroundColor: palette.card,
    },
    wrong: { borderColor: palette.danger },
    date: { fontSize: 16 },
});
