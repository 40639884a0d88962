import { StyleSheet, View } from "react-native";

// Flattened, since in a browser an inline `gap` or `padding` outranks a style sheet's `rowGap`
// or `paddingTop`.
const Stack = ({ gap = 12, fill, align, style, ...props }) => (
    <View
        style={StyleSheet.flatten([{ gap, alignItems: align }, fill && { flex: 1 }, style])}
        {...props}
    />
);

export default Stack;
