import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

// On a phone, the role "alert" does not make a screen reader speak.
export const useAnnouncement = (words) =>
    useEffect(() => {
        if (words) AccessibilityInfo.announceForAccessibility(words);
    }, [words]);
