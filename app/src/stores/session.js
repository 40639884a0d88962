import { createPersisted } from "./persisted";

// `account` outlives an expired token, so that signing in again finds drafts and the offline
// cache as they were. The token itself goes only to the device's token store.
export const useSession = createPersisted(
    "session",
    { token: null, account: null, expired: false },
    { partialize: ({ account }) => ({ account }) },
);

// Null for a guest.
export const useUser = () => useSession(({ token, account }) => (token ? account : null));

// For screens behind an `access` gate, where it is never null.
export const useAccount = () => useSession(({ account }) => account);

export const beginSession = ({ token, user }) =>
    useSession.setState({ token, account: user, expired: false });

// A late answer about an account that has since signed out changes nothing.
export const updateAccount = (user) =>
    useSession.setState(({ account }) => (account?.id === user.id ? { account: user } : {}));

export const expireSession = () => useSession.setState({ token: null, expired: true });

export const endSession = () => useSession.setState({ token: null, account: null, expired: false });

export const keepTokenIn = async (tokenStore) => {
    useSession.subscribe(({ token }, before) => {
        if (token === before.token) return;
        if (token) tokenStore.write(token);
        else tokenStore.clear();
    });
    // iOS keeps its keychain through a reinstall, so a token with no account is a leftover.
    if (useSession.getState().account) useSession.setState({ token: await tokenStore.read() });
    else await tokenStore.clear();
};
