import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";

// Tabs and covered screens stay mounted, so they must ask again when they come back into view.
export const useRefreshOnReturn = ({ refetch, isEnabled }) => {
    const hasLeft = useRef(false);
    useFocusEffect(
        useCallback(() => {
            if (hasLeft.current && isEnabled) refetch({ cancelRefetch: false });
            return () => {
                hasLeft.current = true;
            };
        }, [refetch, isEnabled]),
    );
};
