import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { haversineMeters } from "@soraseki/domain/geo.js";
import { isInJapan } from "@soraseki/domain/japan.js";
import { focusManager } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { useDevice } from "../services/device";
import { chooseSpot, currentSpot, followsDiner } from "../stores/filters";

const LONGEST_WAIT = 8000;

// A phone at rest still reports small moves, and each would start the search again.
const JITTER_METERS = 30;

// Gives { position } or { reason }.
const findPosition = (location, options) =>
    new Promise((resolve) => {
        const deadline = setTimeout(resolve, LONGEST_WAIT, { reason: "noFix" });
        location
            .position(options)
            .then((position) => resolve(isInJapan(position) ? { position } : { reason: "abroad" }))
            .catch(() => resolve({ reason: "off" }))
            .finally(() => clearTimeout(deadline));
    });

export const askPosition = async (location) =>
    (await location.askPermission())
        ? findPosition(location, { mayPrompt: true })
        : { reason: "denied" };

const moveTo = (position) => {
    const spot = currentSpot();
    if (spot?.kind !== "here" || haversineMeters(spot, position) > JITTER_METERS)
        chooseSpot("here", position);
};

// `locate()` makes the diner's position the place to search from, and resolves to it. Failing
// that, it opens the area picker with the reason and `pickerParams`, and resolves to undefined.
export const useLocate = () => {
    const { location } = useDevice();
    const navigation = useNavigation();
    const [locating, setLocating] = useState(false);

    const locate = async (pickerParams) => {
        setLocating(true);
        const { position, reason } = await askPosition(location);
        setLocating(false);
        // The diner has gone on to something else meanwhile.
        if (!navigation.isFocused()) return undefined;
        if (position) moveTo(position);
        else navigation.navigate("AreaPicker", { ...pickerParams, reason });
        return position;
    };

    return { locate, locating };
};

// Never prompts or complains.
const updatePosition = async (location) => {
    if (!followsDiner() || !(await location.isAllowed())) return;
    const { position } = await findPosition(location, { mayPrompt: false });
    if (position && followsDiner()) moveTo(position);
};

// Keeps the position up to date while a screen is in view.
export const useFollowDiner = () => {
    const { location } = useDevice();
    useFocusEffect(
        useCallback(() => {
            updatePosition(location);
            return focusManager.subscribe((inFront) => inFront && updatePosition(location));
        }, [location]),
    );
};

// For a search that the app may start at. Only once, or its list would reset as the diner walks.
export const useFirstPosition = () => {
    const { location } = useDevice();
    useEffect(() => {
        if (!currentSpot()) updatePosition(location);
    }, [location]);
};
