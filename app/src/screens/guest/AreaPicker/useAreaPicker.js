import { useNavigation } from "@react-navigation/native";
import { useLocate } from "../../../hooks/useLocate";
import { useSearchText } from "../../../hooks/useSearchText";
import { findBestPlace, usePlaces } from "../../../queries/search";
import { changeFilters, chooseArea, useLastArea } from "../../../stores/filters";

export const useAreaPicker = (toResults) => {
    const navigation = useNavigation();
    const { q, settled, bar } = useSearchText();
    const { locate, locating } = useLocate();

    const finish = () => {
        // Whoever picks a place wants what is around it, however far the last search reached.
        changeFilters({ reach: null });
        if (toResults) navigation.replace("Results");
        else navigation.goBack();
    };

    const pick = (place) => {
        chooseArea(place);
        finish();
    };

    // The return key may come before the list has caught up with the typing.
    const pickFirst = async () => {
        const best = q && (await findBestPlace(q));
        if (best && navigation.isFocused()) pick(best);
    };

    const pickPosition = async () => {
        if (await locate({ toResults })) finish();
    };

    return {
        q,
        bar,
        places: usePlaces(settled),
        lastArea: useLastArea(),
        locating,
        pick,
        pickFirst,
        pickPosition,
    };
};
