import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    slot: { paddingRight: 10 },
    facts: {
        flex: 1,
        minHeight: 60,
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: 14,
        paddingRight: 10,
        paddingVertical: 8,
    },
    time: { marginRight: 6 },
    // As wide as the stepper that it stands in for.
    ended: { width: 148 },
    failure: { marginHorizontal: 10, marginBottom: 10 },
});
