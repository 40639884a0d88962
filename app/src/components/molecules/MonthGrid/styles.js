import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    cell: { width: "14.28%", padding: 1 },
});
