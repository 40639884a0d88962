import { createContext, useState } from "react";
import Screen from "../../../components/molecules/Screen/Screen";
import DecisionDialog from "./DecisionDialog";

export const AskContext = createContext();

// The dialog is the screen's, not a card's: a list may refresh while a reason is being typed.
const AdminScreen = ({ title, children }) => {
    const [question, ask] = useState(null);
    return (
        <Screen title={title}>
            <AskContext value={ask}>{children}</AskContext>
            {question && <DecisionDialog {...question} onClose={() => ask(null)} />}
        </Screen>
    );
};

export default AdminScreen;
