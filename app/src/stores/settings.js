import { createPersisted } from "./persisted";

// With no `language` chosen, the app follows the phone's.
export const useSettings = createPersisted("settings", { language: null, welcomed: false });

export const chooseLanguage = (language) => useSettings.setState({ language });

export const markWelcomed = () => useSettings.setState({ welcomed: true });
