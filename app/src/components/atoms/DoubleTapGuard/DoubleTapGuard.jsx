import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";

const DOUBLE_TAP = 400;

// For a button that appears under the finger that brought it up: a second tap would press it unread.
const DoubleTapGuard = ({ children }) => {
    const [isArmed, setIsArmed] = useState(false);
    useFocusEffect(
        useCallback(() => {
            const arming = setTimeout(() => setIsArmed(true), DOUBLE_TAP);
            return () => {
                clearTimeout(arming);
                setIsArmed(false);
            };
        }, []),
    );
    return <View style={{ pointerEvents: isArmed ? "auto" : "none" }}>{children}</View>;
};

export default DoubleTapGuard;
