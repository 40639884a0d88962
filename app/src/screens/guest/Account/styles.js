import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    languages: { maxWidth: "52%", flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
});
