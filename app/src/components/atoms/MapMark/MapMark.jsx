import { View } from "react-native";
import { palette } from "../../../theme";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import { styles } from "./styles";

// The looks of a map's markers. The middle of each one's box is the point that it marks.

// Android takes a marker's size from its first native child, so the box must not be flattened.
const Box = ({ style, children }) => (
    <View collapsable={false} style={[styles.box, style]}>
        {children}
    </View>
);

export const IconMark = ({ icon, tone = "action", large }) => (
    <Box style={large && styles.halo}>
        <View style={[styles.disc, large && styles.large, { backgroundColor: palette[tone] }]}>
            <Icon name={icon} tone="white" size={large ? 21 : 16} />
        </View>
    </Box>
);

export const CountMark = ({ count }) => (
    <Box>
        <View style={[styles.disc, styles.count]}>
            <Text variant="strong" tone="action" numberOfLines={1} maxFontSizeMultiplier={1}>
                {count}
            </Text>
        </View>
    </Box>
);

export const StationMark = () => (
    <Box>
        <View style={[styles.disc, styles.station]}>
            <Icon name="train" tone="white" size={15} />
        </View>
    </Box>
);

export const HereMark = () => (
    <Box style={styles.halo}>
        <View style={[styles.disc, styles.here]} />
    </Box>
);

export const PinMark = () => (
    <Box style={styles.pin}>
        <Icon name="location-sharp" tone="danger" size={40} />
    </Box>
);
