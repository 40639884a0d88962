import { create } from "zustand";

export const useToast = create(() => ({ message: "", serial: 0, visible: false }));

export const showToast = (message) =>
    useToast.setState(({ serial }) => ({ message, serial: serial + 1, visible: true }));

export const hideToast = () => useToast.setState({ visible: false });
