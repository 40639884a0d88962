import { StyleSheet } from "react-native";
import { radius } from "../../../theme";

export const styles = StyleSheet.create({
    photo: { width: 88, height: 88, borderRadius: radius.control },
    smallPhoto: { width: 72, height: 72 },
    buttons: { marginTop: 4 },
    button: { flexGrow: 1 },
});
