import { createPersisted } from "./persisted";

// With no `language` chosen, the app follows the phone's.
export const useSettings = createPersisted("settings", { language: null });

export const chooseLanguage = (language) => useSettings.setState({ language });
