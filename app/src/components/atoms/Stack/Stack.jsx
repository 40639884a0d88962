import { View } from "react-native";

const Stack = ({ gap = 12, fill, align, style, ...props }) => (
    <View style={[{ gap, alignItems: align }, fill && { flex: 1 }, style]} {...props} />
);

export default Stack;
