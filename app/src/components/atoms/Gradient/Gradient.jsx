import { LinearGradient } from "expo-linear-gradient";
import { gradients } from "../../../theme";

const Gradient = ({ kind = "brand", downward, ...props }) => (
    <LinearGradient
        colors={gradients[kind]}
        start={[0, 0]}
        end={downward ? [0, 1] : [1, 0]}
        {...props}
    />
);

export default Gradient;
