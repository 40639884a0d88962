import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    chips: { rowGap: 0 },
    ways: { marginTop: 4 },
    way: { flexGrow: 1 },
});
