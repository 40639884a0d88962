import { ZenKakuGothicNew_500Medium } from "@expo-google-fonts/zen-kaku-gothic-new/500Medium";
import { ZenKakuGothicNew_700Bold } from "@expo-google-fonts/zen-kaku-gothic-new/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import * as NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { AppState } from "react-native";
import { client } from "./api/client";
import { i18n, phoneLanguage } from "./locales";
import { restoreOfflineCopy } from "./queries/offline/copy";
import { keepOfflineCopyFresh } from "./queries/offline/sync";
import { forgetDataOfPastAccounts } from "./queries/session";
import { tick } from "./stores/clock";
import { restoreStores } from "./stores/persisted";
import { keepTokenIn } from "./stores/session";
import { useSettings } from "./stores/settings";

const followNetwork = () => {
    // NetInfo would ping Google on iOS, and our API is the only server that the app talks to.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
};

const followForeground = () =>
    AppState.addEventListener("change", (state) => {
        tick();
        focusManager.setFocused(state === "active");
    });

const restoreLastRun = async ({ tokenStore }) => {
    useSettings.subscribe(({ language }) => i18n.changeLanguage(language ?? phoneLanguage()));
    await restoreStores();
    tick();
    forgetDataOfPastAccounts();
    await restoreOfflineCopy();
    keepOfflineCopyFresh();
    await keepTokenIn(tokenStore);
};

// Needs no network. Settled, since unreadable storage must not keep the app on its splash screen.
export const startUp = (device) => {
    client.defaults.baseURL = device.apiUrl;
    followNetwork();
    followForeground();
    return Promise.allSettled([
        restoreLastRun(device),
        loadFonts({ ZenKakuGothicNew_500Medium, ZenKakuGothicNew_700Bold, ...Ionicons.font }),
    ]);
};
