import { Pressable } from "react-native";

const PRESSED = { opacity: 0.65 };

const Touchable = ({ role = "button", label, style, ...props }) => (
    <Pressable
        role={role}
        aria-label={label}
        style={({ pressed }) => [style, pressed && PRESSED]}
        {...props}
    />
);

export default Touchable;
