import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { useDevice } from "../../../services/device";
import { useHasMap } from "../../../services/map";

const DeviceMap = (props) => {
    const { Map } = useDevice();
    return <Map {...props} onFail={useErrorBoundary().showBoundary} />;
};

// The device's map (see services/map.js), with `children` over it. `fallback(retry)` takes the
// place of both when the map fails, and `fallback()` when the device has none.
const MapPane = ({ fallback = () => null, onFail, style, children, ...map }) => {
    if (!useHasMap()) return fallback();
    return (
        <ErrorBoundary
            onError={onFail}
            fallbackRender={({ resetErrorBoundary }) => fallback(resetErrorBoundary)}
        >
            <View style={style}>
                <DeviceMap {...map} />
                {children}
            </View>
        </ErrorBoundary>
    );
};

export default MapPane;
