import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    overlay: { alignItems: "center", justifyContent: "center" },
    dialog: {
        width: "90%",
        maxWidth: 380,
        flexShrink: 1,
        marginBottom: 24,
        borderRadius: radius.dialog,
        overflow: "hidden",
        backgroundColor: palette.card,
    },
    strip: { height: 6 },
    content: { padding: 18, gap: 16 },
});
