import Ionicons from "@expo/vector-icons/Ionicons";
import { palette } from "../../../theme";

const Icon = ({ tone = "action", color = palette[tone], size = 20, name, style }) => (
    <Ionicons aria-hidden name={name} size={size} color={color} style={style} />
);

export default Icon;
