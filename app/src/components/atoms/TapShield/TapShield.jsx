import { useEffect } from "react";
import { View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP = 400;
const FINGER = 56;

const useLastTap = create(() => ({ spot: null }));

// A press by a screen reader or a keyboard has no position.
export const shieldTap = ({ pageX, pageY } = {}) => {
    if (pageX) useLastTap.setState({ spot: { left: pageX - FINGER / 2, top: pageY - FINGER / 2 } });
};

// Covers the spot just tapped, so that the second half of a double tap neither undoes the first
// nor presses whatever has appeared there.
const TapShield = () => {
    const { spot } = useLastTap();
    useEffect(() => {
        if (!spot) return;
        const lifting = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP);
        return () => clearTimeout(lifting);
    }, [spot]);
    if (!spot) return null;
    return (
        <View
            // A phone leaves out views that draw nothing.
            collapsable={false}
            style={{ position: "absolute", width: FINGER, height: FINGER, ...spot }}
        />
    );
};

export default TapShield;
