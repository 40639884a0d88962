import { useState } from "react";
import { RefreshControl } from "react-native";
import { palette } from "../../../theme";

// Spins only for a pull, not for refreshes that happen by themselves.
const PullToRefresh = ({ onRefresh, ...props }) => {
    const [refreshing, setRefreshing] = useState(false);
    const refresh = async () => {
        setRefreshing(true);
        await onRefresh();
        setRefreshing(false);
    };
    return (
        <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            colors={[palette.action]}
            {...props}
        />
    );
};

export default PullToRefresh;
