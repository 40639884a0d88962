import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useFollowDiner, useLocate } from "../../../hooks/useLocate";
import { useViewpoint } from "../../../hooks/useViewpoint";
import { useHome } from "../../../queries/search";
import { BOOK_NOW, currentSpot, followsDiner, startSearch } from "../../../stores/filters";

const QUICK_FILTERS = { nearMe: {}, bookNow: BOOK_NOW, openNow: { openNow: true } };

export const useHomeScreen = () => {
    const navigation = useNavigation();
    const { locate, locating } = useLocate();
    const [pressed, setPressed] = useState(null);
    const home = useHome(useViewpoint(), { enabled: useIsFocused() });
    useFollowDiner();

    const show = (filters) => {
        startSearch(filters);
        navigation.navigate("Results");
    };

    const onPress = async (name) => {
        setPressed(name);
        startSearch(QUICK_FILTERS[name]);
        const needsPosition = name === "nearMe" || (followsDiner() && !currentSpot());
        if (!needsPosition || (await locate({ toResults: true }))) navigation.navigate("Results");
    };

    return { home, show, quick: { onPress, waiting: locating ? pressed : null } };
};
