import { useWindowDimensions } from "react-native";
import { narrowColumn } from "./shape";

// Follows the window, which changes with rotation and split screens.
export const useLayout = () => {
    const { width, height } = useWindowDimensions();
    const isTablet = width >= narrowColumn.maxWidth;
    return { width, height, isTablet, columns: isTablet ? 2 : 1 };
};
