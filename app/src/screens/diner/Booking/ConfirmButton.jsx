import { useEffect, useState } from "react";
import { View } from "react-native";
import Button from "../../../components/atoms/Button/Button";

const DOUBLE_TAP = 400;

// It appears under the finger that tapped "Review booking", so a double tap would book unread.
const ConfirmButton = (props) => {
    const [isArmed, setIsArmed] = useState(false);
    useEffect(() => {
        const arming = setTimeout(() => setIsArmed(true), DOUBLE_TAP);
        return () => clearTimeout(arming);
    }, []);
    return (
        <View style={{ pointerEvents: isArmed ? "auto" : "none" }}>
            <Button {...props} />
        </View>
    );
};

export default ConfirmButton;
