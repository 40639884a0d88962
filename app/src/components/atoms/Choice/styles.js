import { StyleSheet } from "react-native";
import { palette, radius, tints } from "../../../theme";

export const styles = StyleSheet.create({
    choice: {
        minHeight: 54,
        justifyContent: "center",
        borderWidth: 2,
        borderRadius: radius.control,
        borderColor: palette.divider,
        backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.action, backgroundColor: tints.action },
    disabled: { borderColor: palette.disabled, backgroundColor: palette.disabled },
});
