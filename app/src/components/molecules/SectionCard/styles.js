import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    band: { paddingHorizontal: 14, paddingVertical: 8 },
});
