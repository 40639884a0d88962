import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import mesh from "../../../assets/mesh.jpg";
import { styles } from "./styles";

const MeshBackground = ({ style, children }) => (
    <View style={[styles.ground, style]}>
        <Image
            source={mesh}
            contentFit="fill"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
        />
        {children}
    </View>
);

export default MeshBackground;
