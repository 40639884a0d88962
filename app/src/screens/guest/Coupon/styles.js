import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    page: { maxWidth: 480, marginTop: 8 },
    card: { borderRadius: radius.dialog, boxShadow: "0 6px 16px rgba(0, 0, 0, 0.22)" },
    offer: { padding: 20 },
    // iOS dashes only a border that goes all the way round, so this shows the top of one.
    tear: { height: 2, overflow: "hidden" },
    dashes: {
        height: 8,
        marginHorizontal: -2,
        borderWidth: 2,
        borderStyle: "dashed",
        borderColor: "#D0D0D0",
    },
    stub: { padding: 16 },
    alone: { justifyContent: "center" },
    instruction: {
        paddingVertical: 12,
        paddingHorizontal: 4,
        borderRadius: radius.control,
        backgroundColor: palette.tint,
    },
});
