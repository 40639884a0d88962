import { StyleSheet } from "react-native";
import { radius, tints } from "../../../theme";

export const styles = StyleSheet.create({
    label: { marginTop: 4, marginBottom: -4 },
    summary: { gap: 3 },
    note: {
        marginTop: 3,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: radius.tag,
        backgroundColor: tints.pending,
    },
});
