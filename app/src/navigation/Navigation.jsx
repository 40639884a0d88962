import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from "@react-navigation/native";
import { hide as hideSplash } from "expo-splash-screen";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import Crash from "../screens/guest/Crash";
import { markWelcomed, useSettings } from "../stores/settings";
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
    const container = useNavigationContainerRef();

    // Someone who came by a link sees what they came for, and is welcomed another time.
    const welcomeOnce = () => {
        if (useSettings.getState().welcomed || container.getCurrentRoute().name !== "Home") return;
        container.navigate("Welcome");
        markWelcomed();
    };

    return (
        <ErrorBoundary
            FallbackComponent={Crash}
            onError={hideSplash}
            onReset={() => setHasCrashed(true)}
        >
            <NavigationContainer
                ref={container}
                onReady={() => {
                    welcomeOnce();
                    hideSplash();
                }}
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
