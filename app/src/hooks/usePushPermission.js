import { useEffect } from "react";
import { usePush } from "../services/push";
import { usePushLog } from "../stores/pushLog";

// Asks once on this phone, from a screen that shows what there is to be notified of.
export const usePushPermission = (isOfUse = true) => {
    const push = usePush();
    useEffect(() => {
        if (isOfUse && !usePushLog.getState().hasAsked)
            push.register().then(() => usePushLog.setState({ hasAsked: true }));
    }, [push, isOfUse]);
};
