import { useMutation } from "@tanstack/react-query";
import * as api from "../api/session";
import { dropReportDraft } from "../stores/reportDraft";
import { beginSession, endSession, updateAccount, useAccount } from "../stores/session";
import { ACCOUNT, PROFILE, useAccountQuery } from "./session";

const useChange = (mutationFn, onSuccess, refreshes = []) =>
    useMutation({ mutationFn, onSuccess, meta: { refreshes } });

export const useSignIn = () => useChange(api.signIn, beginSession);

export const useSignUp = () => useChange(api.signUp, beginSession);

// The phone forgets the session even when the server cannot be told.
export const useSignOut = () =>
    useMutation({ mutationFn: api.signOut, onSettled: endSession, meta: { refreshes: [] } });

export const useEditProfile = () => useChange(api.editProfile, updateAccount, [PROFILE]);

export const useApplyForRole = () => useChange(api.applyForRole, updateAccount, [PROFILE]);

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
