import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Gradient from "../../../components/atoms/Gradient/Gradient";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import BackButton from "../../../components/molecules/BackButton/BackButton";
import { styles } from "./styles";

// Floats over the gallery, and turns into a header once it has a `title`.
const TopBar = ({ title, children }) => {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.topBar, !title && styles.seeThrough, { paddingTop: top }]}>
            <Gradient kind="shade" downward style={[styles.statusShade, { height: top * 1.5 }]} />
            <Animated.View
                style={[
                    styles.topBarGround,
                    {
                        opacity: title ? 1 : 0,
                        transitionProperty: "opacity",
                        transitionDuration: 150,
                    },
                ]}
            >
                <Gradient style={StyleSheet.absoluteFill} />
            </Animated.View>
            <Row spread style={[styles.topBarRow, styles.seeThrough]}>
                <BackButton on="photo" />
                {!!title && (
                    <Text variant="header" tone="white" centred fill numberOfLines={1}>
                        {title}
                    </Text>
                )}
                <View style={styles.topBarSide}>{children}</View>
            </Row>
        </View>
    );
};

export default TopBar;
