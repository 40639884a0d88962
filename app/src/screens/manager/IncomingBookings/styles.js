import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    label: { marginTop: 4, marginBottom: -4 },
    empty: { paddingVertical: 24, paddingHorizontal: 16 },
    summary: { gap: 2 },
});
