import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "./shape";

// The padding that keeps the end of a scroll clear of the home bar; a tab bar already does.
export const useBottomSpace = () => {
    const { bottom } = useSafeAreaInsets();
    return GUTTER + (use(BottomTabBarHeightContext) ? 0 : bottom);
};
