import { useSafeAreaFrame } from "react-native-safe-area-context";
import { narrowColumn } from "./shape";

// Follows the app's own frame, which changes with rotation and split screens.
export const useLayout = () => {
    const { width, height } = useSafeAreaFrame();
    const isTablet = width >= narrowColumn.maxWidth;
    return { width, height, isTablet, columns: isTablet ? 2 : 1 };
};
