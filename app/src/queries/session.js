import { MINUTE } from "@soraseki/domain/time.js";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import * as api from "../api/session";
import { i18n } from "../locales";
import { updateAccount, useSession } from "../stores/session";
import { showToast } from "../stores/toast";
import { queryClient } from "./queryClient";

// The key of anything that belongs to the signed-in account starts with this.
export const ACCOUNT = "account";

const useWhileSignedIn = ({ enabled = true, ...options }) => ({
    ...options,
    enabled: useSession(({ token }) => Boolean(token)) && enabled,
});

export const useAccountQuery = (options) => useQuery(useWhileSignedIn(options));

export const useAccountPages = (options) => useInfiniteQuery(useWhileSignedIn(options));

// Signing out, or another account signing in, leaves nothing of the last one behind.
export const forgetDataOfPastAccounts = () =>
    useSession.subscribe(({ account }, before) => {
        if (before.account && before.account.id !== account?.id) {
            queryClient
                .getQueryCache()
                .findAll({ queryKey: [ACCOUNT] })
                .forEach((query) => query.reset());
        }
    });

export const PROFILE = [ACCOUNT, "profile"];

const announceDecision = (before, user) => {
    if (
        before?.id === user.id &&
        before.roleStatus === "pending" &&
        user.roleStatus !== "pending"
    ) {
        showToast(i18n.t(user.role === "diner" ? "account.rejected" : "account.approved"));
    }
};

// Keeps the stored account up to date, such as when its role is approved, and the server told of
// the language to write mail in.
export const useProfile = () => {
    const { language } = useTranslation().i18n;
    return useAccountQuery({
        queryKey: [...PROFILE, language],
        refetchInterval: ({ state }) => state.data?.roleStatus === "pending" && MINUTE,
        queryFn: async () => {
            const stored = await api.fetchProfile();
            const user =
                stored.language === language ? stored : await api.editProfile({ language });
            announceDecision(useSession.getState().account, user);
            updateAccount(user);
            return user;
        },
    });
};
