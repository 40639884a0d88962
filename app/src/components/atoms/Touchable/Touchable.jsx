import { Pressable } from "react-native";
import { shieldTap } from "../TapShield/TapShield";

const PRESSED = { opacity: 0.65 };

// A double tap counts as one, unless the control `repeats`, as a stepper does.
const Touchable = ({ role = "button", label, repeats, style, onPress, ...props }) => (
    <Pressable
        role={role}
        aria-label={label}
        style={({ pressed }) => [style, pressed && PRESSED]}
        onPress={(event) => {
            if (!repeats) shieldTap(event?.nativeEvent);
            onPress?.(event);
        }}
        {...props}
    />
);

export default Touchable;
