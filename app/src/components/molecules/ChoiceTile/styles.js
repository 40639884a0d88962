import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    tile: { alignItems: "center", paddingHorizontal: 2, paddingVertical: 4 },
});
