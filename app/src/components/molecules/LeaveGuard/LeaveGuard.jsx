import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import ConfirmDialog from "../ConfirmDialog/ConfirmDialog";

// Asks before a back button or gesture leaves the screen. Other props are a ConfirmDialog's.
const LeaveGuard = ({ when, ...dialog }) => {
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(when, ({ data }) => setLeaving(data.action));
    return (
        <ConfirmDialog
            visible={Boolean(leaving)}
            danger
            onConfirm={() => navigation.dispatch(leaving)}
            onClose={() => setLeaving(null)}
            {...dialog}
        />
    );
};

export default LeaveGuard;
