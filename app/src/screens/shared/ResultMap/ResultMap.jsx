import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import MapPane from "../../../components/molecules/MapPane/MapPane";
import Notice from "../../../components/molecules/Notice/Notice";
import { useBottomSpace } from "../../../theme";
import FilterBar from "../ResultList/FilterBar";
import ResultList from "../ResultList/ResultList";
import AreaList from "./AreaList";
import Controls from "./Controls";
import InView from "./InView";
import Preview from "./Preview";
import { styles } from "./styles";
import { useMarkers } from "./useMarkers";
import { useResultMap } from "./useResultMap";

const ListInstead = ({ onRetry }) => {
    const { t } = useTranslation();
    return (
        <>
            <Notice
                icon="map-outline"
                message={t("map.unavailable")}
                action={onRetry && { title: t("map.retry"), onPress: onRetry }}
                style={styles.unavailable}
            />
            <ResultList />
        </>
    );
};

// The search's chips over its map, on the Map tab and on Results. At a `zoom` of 1, it opens on
// the whole radius.
const ResultMap = ({ zoom = 1 }) => {
    const { t } = useTranslation();
    const paddingBottom = useBottomSpace();
    const search = useResultMap(zoom);
    const markers = useMarkers(search);
    const { view, found, chosen, choose, listed, list, queryIn } = search;

    const foot = () => {
        if (chosen) return <Preview id={chosen.id} onClose={() => choose(null)} />;
        if (found.error) return <ErrorNotice error={found.error} onRetry={found.refetch} />;
        return (
            view && (
                <InView
                    view={view}
                    query={queryIn(view.bounds)}
                    onList={() => list({ kind: "view", bounds: view.bounds })}
                    onGoTo={search.goTo}
                />
            )
        );
    };

    return (
        <>
            <FilterBar bounds={view?.bounds} />
            <MapPane
                label={t("map.restaurants")}
                frame={search.frame}
                markers={markers}
                onSettle={search.setView}
                onPress={() => choose(null)}
                onLongPress={search.dropPin}
                onFail={() => search.setView(null)}
                fallback={(retry) => <ListInstead onRetry={retry} />}
                style={styles.map}
            >
                <View style={[styles.overlay, { paddingBottom }]}>
                    <Controls
                        locating={search.locating}
                        onLocate={search.goToDiner}
                        onDropPin={view && (() => search.dropPin(view.centre))}
                    />
                    <View style={styles.foot}>{foot()}</View>
                </View>
            </MapPane>
            {listed && (
                <AreaList
                    title={t(`map.lists.${listed.kind}`)}
                    query={queryIn(listed.bounds)}
                    onClose={() => list(null)}
                />
            )}
        </>
    );
};

export default ResultMap;
