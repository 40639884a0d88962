import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import Crash from "../screens/guest/Crash";
import { palette } from "../theme";
import { linking } from "./linking";
import RootStack from "./RootStack";

const theme = {
    ...DefaultTheme,
    colors: {
        ...DefaultTheme.colors,
        primary: palette.action,
        background: palette.page,
        border: palette.divider,
    },
};

const Navigation = () => {
    const [hasCrashed, setHasCrashed] = useState(false);
    return (
        <ErrorBoundary FallbackComponent={Crash} onReset={() => setHasCrashed(true)}>
            <NavigationContainer
                theme={theme}
                linking={linking}
                // After a crash the app starts at Home, not at the link that may have caused it.
                initialState={hasCrashed ? { routes: [{ name: "Tabs" }] } : undefined}
                documentTitle={{ enabled: false }}
            >
                <RootStack />
            </NavigationContainer>
        </ErrorBoundary>
    );
};

export default Navigation;
