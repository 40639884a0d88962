import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    ground: { flex: 1, backgroundColor: "#5264AA" },
});
