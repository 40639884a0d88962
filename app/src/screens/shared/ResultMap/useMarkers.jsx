import { useTranslation } from "react-i18next";
import { CountMark, HereMark, IconMark, PinMark } from "../../../components/atoms/MapMark/MapMark";
import { useFormat } from "../../../utils/useFormat";

const GENRE_ICONS = {
    bakery: "cafe",
    bar: "wine",
    burger: "fast-food",
    cafe: "cafe",
    izakaya: "beer",
    pizza: "pizza",
    seafood: "fish",
    steak: "flame",
    sushi: "fish",
    sweets: "ice-cream",
    teppanyaki: "flame",
    vegetarian: "leaf",
    yakiniku: "flame",
    yakitori: "flame",
};

const SPOT_MARKS = { here: <HereMark />, pin: <PinMark /> };

export const useMarkers = ({ found, place, chosen, openPin, openCluster }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { pins = [], clusters = [] } = found.data ?? {};

    const ofPin = (pin) => {
        const isChosen = pin === chosen;
        const icon = GENRE_ICONS[pin.genres[0]] ?? "restaurant";
        return {
            key: `pin ${pin.id} ${icon} ${isChosen}`,
            at: pin,
            label: format.name(pin),
            view: <IconMark icon={icon} tone={isChosen ? "title" : "action"} large={isChosen} />,
            layer: isChosen ? 2 : 1,
            onPress: () => openPin(pin),
        };
    };

    const ofCluster = (cluster) => {
        const total = format.number(cluster.count);
        return {
            key: `cluster ${cluster.id} ${total}`,
            at: cluster,
            label: t("map.cluster", { total }),
            view: <CountMark count={total} />,
            layer: 1,
            onPress: () => openCluster(cluster),
        };
    };

    return [
        place.kind in SPOT_MARKS && {
            key: place.kind,
            at: place,
            label: t(`search.spots.${place.kind}`),
            view: SPOT_MARKS[place.kind],
        },
        ...clusters.map(ofCluster),
        ...pins.filter(({ id }) => id !== chosen?.id).map(ofPin),
        // It stays in sight even when a cluster takes it in.
        chosen && ofPin(chosen),
    ].filter(Boolean);
};
