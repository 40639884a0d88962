import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

// Tabs and covered screens stay mounted, so they must ask again when they come back into view.
export const useRefreshOnReturn = ({ refetch, isEnabled, isStale }) => {
    const isInView = useIsFocused();
    const hasLeft = useRef(false);
    const refresh = useEffectEvent(() => isEnabled && isStale && refetch({ cancelRefetch: false }));
    useEffect(() => {
        if (!isInView) hasLeft.current = true;
        else if (hasLeft.current) refresh();
    }, [isInView]);
};
