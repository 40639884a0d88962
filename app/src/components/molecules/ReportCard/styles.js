import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    opening: { gap: 6 },
    body: { fontSize: 15, lineHeight: 25 },
});
