import { useState } from "react";
import { FlatList, View } from "react-native";
import Icon from "../../../components/atoms/Icon/Icon";
import Photo from "../../../components/atoms/Photo/Photo";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { usePhotoViewer } from "../../../components/molecules/PhotoViewer/usePhotoViewer";
import { useLayout, wideColumn } from "../../../theme";
import { styles } from "./styles";

export const useGallerySize = () => {
    const screen = useLayout();
    const width = Math.min(screen.width, wideColumn.maxWidth);
    return { width, height: Math.min(width * 0.75, screen.height * 0.42) };
};

const Slides = ({ photos, size, opening }) => {
    const { isTablet } = useLayout();
    const [index, setIndex] = useState(0);
    return (
        <>
            <FlatList
                horizontal
                pagingEnabled
                bounces={false}
                showsHorizontalScrollIndicator={false}
                data={photos}
                initialNumToRender={1}
                windowSize={3}
                getItemLayout={(data, place) => ({
                    index: place,
                    length: size.width,
                    offset: place * size.width,
                })}
                onScroll={({ nativeEvent }) =>
                    setIndex(Math.round(nativeEvent.contentOffset.x / size.width))
                }
                renderItem={({ item, index: place }) => (
                    <Touchable {...opening(place)}>
                        <Photo path={isTablet ? item.url : item.cardUrl} style={size} />
                    </Touchable>
                )}
            />
            <Row gap={4} aria-hidden style={styles.counter}>
                <Icon name="images" tone="white" size={13} />
                <Text variant="tag" tone="white">
                    {index + 1} / {photos.length}
                </Text>
            </Row>
        </>
    );
};

const Gallery = ({ restaurant: { photos, cover } }) => {
    const size = useGallerySize();
    const { opening, viewer } = usePhotoViewer(photos);
    return (
        <View style={[styles.gallery, size]}>
            {photos.length > 0 ? (
                // After a rotation the old offset would fall between two photos.
                <Slides key={size.width} photos={photos} size={size} opening={opening} />
            ) : (
                <Photo path={cover?.cardUrl} style={size} />
            )}
            {viewer}
        </View>
    );
};

export default Gallery;
