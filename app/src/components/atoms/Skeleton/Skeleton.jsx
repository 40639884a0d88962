import { useEffect } from "react";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";
import { styles } from "./styles";

const Skeleton = ({ width = "100%", height = 14, style }) => {
    const opacity = useSharedValue(1);
    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    }, [opacity]);
    const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return <Animated.View style={[styles.block, { width, height }, style, pulse]} />;
};

export default Skeleton;
