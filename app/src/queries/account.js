import { useMutation } from "@tanstack/react-query";
import * as api from "../api/session";
import { dropReportDraft } from "../stores/reportDraft";
import { beginSession, endSession, updateAccount, useAccount } from "../stores/session";
import { ACCOUNT, useAccountQuery } from "./session";

const useChange = (mutationFn, onSuccess) =>
    useMutation({ mutationFn, onSuccess, meta: { refreshes: [] } });

export const useApplyForRole = () => useChange(api.applyForRole, updateAccount);

export const useChangePassword = () => useChange(api.changePassword);

export const useRequestResetCode = () => useChange(api.requestResetCode);

export const useResetPassword = () => useChange(api.resetPassword, beginSession);

export const useDeleteAccount = () => {
    const account = useAccount();
    return useChange(api.deleteAccount, () => {
        dropReportDraft(account);
        endSession();
    });
};

export const useDeletion = () =>
    useAccountQuery({ queryKey: [ACCOUNT, "deletion"], queryFn: api.fetchDeletion, gcTime: 0 });
