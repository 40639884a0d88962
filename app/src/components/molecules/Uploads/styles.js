import { StyleSheet } from "react-native";
import { palette, radius } from "../../../theme";

export const styles = StyleSheet.create({
    row: { padding: 10, paddingRight: 4 },
    thumbnail: {
        width: 52,
        height: 52,
        marginRight: 12,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: radius.tag,
        backgroundColor: palette.page,
    },
});
