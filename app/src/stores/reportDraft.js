import { createPersisted } from "./persisted";

// By account id, so that signing out loses nothing and the next account sees nothing.
const useDrafts = createPersisted("reportDrafts", {});

export const useReportDraft = ({ id }) => useDrafts((drafts) => drafts[id]);

export const storedReportDraft = ({ id }) => useDrafts.getState()[id];

export const keepReportDraft = ({ id }, draft) => useDrafts.setState({ [id]: draft });

export const dropReportDraft = (account) => keepReportDraft(account, undefined);
