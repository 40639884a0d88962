import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useLocate } from "../../../hooks/useLocate";
import { useViewpoint } from "../../../hooks/useViewpoint";
import { useMapMarkers } from "../../../queries/search";
import {
    chooseSpot,
    queryOf,
    reachOf,
    useFilters,
    useLastArea,
    usePlace,
} from "../../../stores/filters";
import { boundsAround } from "../../../utils/bounds";
import { useMapFrame } from "../../../utils/useMapFrame";

const ALL_JAPAN_KM = 1000;
const NEIGHBOURHOOD_METERS = 500;

// A view of this reach parts any restaurants that the server does not call one spot.
const CLOSEST_METERS = 20;

// The share of the map's height that a pin's card can cover on a small phone.
const CARD_SHARE = 0.65;

const frameOf = ({ north, south, east, west }) =>
    boundsAround(
        [
            { lat: north, lng: east },
            { lat: south, lng: west },
        ],
        CLOSEST_METERS,
    );

const isCloser = (frame, view) =>
    frame.north - frame.south < 0.8 * (view.north - view.south) &&
    frame.east - frame.west < 0.8 * Math.abs(view.east - view.west);

export const useResultMap = (zoom) => {
    const filters = useFilters();
    const place = usePlace();
    const lastArea = useLastArea();
    const viewpoint = useViewpoint();
    const { locate, locating } = useLocate();
    const reach = reachOf(filters);
    const { frame, show, stayFor } = useMapFrame(
        place,
        (reach === "anywhere" ? ALL_JAPAN_KM : reach / zoom) * 1000,
    );
    const [view, setView] = useState(null);
    const [listed, list] = useState(null);
    const [choice, setChoice] = useState(null);

    const queryIn = (bounds) => queryOf(filters, viewpoint, bounds);
    const found = useMapMarkers(queryIn(view?.bounds), {
        enabled: useIsFocused() && view !== null,
    });

    const choose = (pin) => setChoice({ pin, filters, place });
    const showAround = (point) => show(boundsAround([point], NEIGHBOURHOOD_METERS));

    return {
        place,
        frame,
        view,
        setView,
        queryIn,
        found,
        // A choice belongs to the search that it was made in.
        chosen: choice?.filters === filters && choice.place === place ? choice.pin : null,
        choose,
        listed,
        list,
        locating,
        openPin: (pin) => {
            choose(pin);
            const { north, south, east, west } = view.bounds;
            const covered = south + CARD_SHARE * (north - south) - pin.lat;
            // A frame cannot span the date line.
            if (covered > 0 && west < east)
                show({ north: north - covered, south: south - covered, east, west });
        },
        openCluster: ({ bounds, sameSpot }) => {
            choose(null);
            const closer = frameOf(bounds);
            if (!sameSpot && isCloser(closer, view.bounds)) show(closer);
            else list({ kind: "spot", bounds });
        },
        dropPin: (point) => {
            stayFor(point);
            chooseSpot("pin", point);
        },
        goTo: (restaurant) => {
            showAround(restaurant);
            choose(restaurant);
        },
        goToDiner: async () => {
            choose(null);
            showAround((await locate()) ?? lastArea);
        },
    };
};
