import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    row: {
        minHeight: 54,
        flexDirection: "row",
        alignItems: "center",
        gap: 10,
        paddingHorizontal: 14,
        paddingVertical: 8,
    },
});
