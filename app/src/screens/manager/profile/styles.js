import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    ways: { marginTop: 4 },
    way: { flexGrow: 1 },
});
