import { StyleSheet, View } from "react-native";
import Photo from "../../atoms/Photo/Photo";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { usePhotoViewer } from "../PhotoViewer/usePhotoViewer";
import { styles } from "./styles";

// Thumbnails that open the viewer. Past the `most` that it shows, the last one counts the rest.
const PhotoGrid = ({ photos, most = photos.length }) => {
    const { opening, viewer } = usePhotoViewer(photos);
    const shown = photos.slice(0, most);
    const rest = photos.length - shown.length;
    if (shown.length === 0) return null;
    const cell = { 1: styles.whole, 2: styles.half, 4: styles.half }[shown.length] ?? styles.third;
    return (
        <View style={styles.grid}>
            {shown.map(({ cardUrl }, index) => (
                <View key={index} style={cell}>
                    <Touchable style={styles.tile} {...opening(index)}>
                        <Photo path={cardUrl} style={StyleSheet.absoluteFill} />
                        {rest > 0 && index === most - 1 && (
                            <View style={styles.rest}>
                                <Text variant="header" tone="white">
                                    +{rest}
                                </Text>
                            </View>
                        )}
                    </Touchable>
                </View>
            ))}
            {viewer}
        </View>
    );
};

export default PhotoGrid;
