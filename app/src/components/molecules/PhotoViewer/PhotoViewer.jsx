import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useDevice } from "../../../services/device";
import { useLayout } from "../../../theme";
import Photo from "../../atoms/Photo/Photo";
import ModalLayer from "../ModalLayer/ModalLayer";
import { styles } from "./styles";
import { usePhotoGestures } from "./usePhotoGestures";
import ViewerControls from "./ViewerControls";

// Fills the screen while mounted. `photos` are {url, cardUrl, kind?}.
const PhotoViewer = ({ photos, first, onClose }) => {
    const { t } = useTranslation();
    const { apiUrl } = useDevice();
    const { width, height } = useLayout();
    const [chosen, setChosen] = useState(first);
    const [shapes, setShapes] = useState({});
    const [failed, setFailed] = useState([]);
    const [attempt, setAttempt] = useState(0);
    const count = photos.length;
    // A refresh may take photos away while one is open.
    const index = Math.min(chosen, count - 1);
    const paging = { index, count, onIndex: setChosen, onClose };
    const { gesture, stripStyle, zoomStyle, backdropStyle } = usePhotoGestures({
        ...paging,
        width,
        height,
        shape: shapes[photos[index].url] ?? 4 / 3,
    });

    const retry = () => {
        setFailed([]);
        setAttempt(attempt + 1);
    };

    const slide = ({ url, cardUrl }, place) => (
        <Photo
            key={`${attempt}-${place}`}
            path={url}
            placeholder={apiUrl + cardUrl}
            contentFit="contain"
            placeholderContentFit="contain"
            draggable={false}
            label={t("restaurant.photos.numbered", { number: place + 1, total: count })}
            onLoad={({ source }) =>
                setShapes((known) => ({ ...known, [url]: source.width / source.height }))
            }
            onError={() => setFailed((urls) => [...urls, url])}
            style={[styles.slide, { left: place * width, width }]}
        />
    );

    return (
        <ModalLayer label={t("restaurant.photos.title")} onClose={onClose}>
            <GestureHandlerRootView style={styles.viewer}>
                <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
                <GestureDetector gesture={gesture}>
                    <View collapsable={false} style={styles.viewer}>
                        <Animated.View style={[styles.layer, zoomStyle]}>
                            <Animated.View style={[styles.layer, stripStyle]}>
                                {photos.map(
                                    (photo, place) =>
                                        Math.abs(place - index) <= 1 && slide(photo, place),
                                )}
                            </Animated.View>
                        </Animated.View>
                    </View>
                </GestureDetector>
                <ViewerControls
                    {...paging}
                    kind={photos[index].kind}
                    onRetry={failed.includes(photos[index].url) && retry}
                />
            </GestureHandlerRootView>
        </ModalLayer>
    );
};

export default PhotoViewer;
