import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

// Of the `hosts`, the last is on top, and shows the toast.
export const useToast = create(() => ({ message: "", serial: 0, visible: false, hosts: [] }));

export const showToast = (message) => {
    AccessibilityInfo.announceForAccessibility(message);
    useToast.setState(({ serial }) => ({ message, serial: serial + 1, visible: true }));
};

export const addToastHost = (id) => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToast.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
};

export const hideToast = () => useToast.setState({ visible: false });
