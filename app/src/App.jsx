import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import TapShield from "./components/atoms/TapShield/TapShield";
import { OnTopContext } from "./components/molecules/ModalLayer/ModalLayer";
import Navigation from "./navigation/Navigation";
import ToastHost from "./navigation/ToastHost";
import { queryClient } from "./queries/queryClient";
import { DeviceContext } from "./services/device";
import { startUp } from "./startUp";
import { tick, TICK } from "./stores/clock";
import { paperTheme } from "./theme/paperTheme";

const onTop = (
    <>
        <ToastHost />
        <TapShield />
    </>
);

// The whole app, around the device that an entry hands in (see services/device.js).
export const createApp = (device) => {
    SplashScreen.preventAutoHideAsync();
    const started = startUp(device);

    const App = () => {
        const [ready, setReady] = useState(false);
        useEffect(() => {
            started.then(() => setReady(true));
            const ticking = setInterval(tick, TICK);
            return () => clearInterval(ticking);
        }, []);
        if (!ready) return null;

        return (
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <KeyboardProvider>
                        <DeviceContext value={device}>
                            <QueryClientProvider client={queryClient}>
                                <PaperProvider theme={paperTheme}>
                                    <StatusBar style="light" />
                                    <OnTopContext value={onTop}>
                                        <Navigation />
                                    </OnTopContext>
                                    {onTop}
                                </PaperProvider>
                            </QueryClientProvider>
                        </DeviceContext>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        );
    };

    return App;
};
