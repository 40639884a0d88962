import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useSession } from "../stores/session";

// Runs an action at once or, for a guest, on coming back to this screen signed in.
export const useSignInFirst = () => {
    const navigation = useNavigation();
    const waiting = useRef(null);

    useFocusEffect(
        useCallback(() => {
            if (useSession.getState().token) waiting.current?.();
            waiting.current = null;
        }, []),
    );

    return useCallback(
        (action) => {
            if (useSession.getState().token) return action();
            waiting.current = action;
            navigation.navigate("SignIn", { resumes: true });
        },
        [navigation],
    );
};
