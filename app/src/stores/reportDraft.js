import { createPersisted } from "./persisted";
import { useAccount, useSession } from "./session";

// By account id, so that signing out loses nothing and the next account sees nothing.
const useDrafts = createPersisted("reportDrafts", {});

const accountId = () => useSession.getState().account.id;

export const useReportDraft = () => {
    const { id } = useAccount();
    return useDrafts((drafts) => drafts[id]);
};

export const storedReportDraft = () => useDrafts.getState()[accountId()];

export const keepReportDraft = (draft) => useDrafts.setState({ [accountId()]: draft });
