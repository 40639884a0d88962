import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    // A chip's touch target already leaves room above and below it.
    chips: { columnGap: 6, rowGap: 0 },
});
