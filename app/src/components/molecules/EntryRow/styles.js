import { StyleSheet } from "react-native";
import { radius } from "../../../theme";

export const styles = StyleSheet.create({
    thumbnail: { width: 48, height: 48, borderRadius: radius.tag },
});
