import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    strip: { borderRadius: 0, borderWidth: 0, borderBottomWidth: 1, paddingHorizontal: 16 },
});
