import { openURL } from "expo-linking";

// `canOpenURL` says no to tel: unless the manifests list it, so the attempt is the only test.
export const dial = (phone) => openURL(`tel:${phone}`);
