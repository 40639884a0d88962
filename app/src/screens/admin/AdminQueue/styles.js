import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    tool: { flex: 1, alignItems: "center", gap: 4, paddingVertical: 12 },
    // A chip's touch target already leaves room above and below it.
    chips: { columnGap: 6, rowGap: 0, marginVertical: -4 },
});
