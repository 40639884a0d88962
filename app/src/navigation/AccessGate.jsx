import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Stack from "../components/atoms/Stack/Stack";
import EmptyState from "../components/molecules/EmptyState/EmptyState";
import Screen from "../components/molecules/Screen/Screen";
import { useAccount, useUser } from "../stores/session";
import { ROUTES, TAB_ICONS, TABS } from "./routes";

// It keeps its size, since FlashList cannot cope with cards that have none.
const HIDDEN = {
    "aria-hidden": true,
    inert: true,
    style: [StyleSheet.absoluteFill, { opacity: 0, pointerEvents: "none" }],
};

// After a 401 the screen is only hidden, so that what was typed is there after signing in again.
const AccessGate = ({ name, access, children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [user, account] = [useUser(), useAccount()];
    const fits = account && [account.role, "signedIn"].includes(access);
    const isTab = TABS.includes(name);
    const reason = user ? "otherRole" : "needed";
    return (
        <>
            {fits && (
                <Stack key={account.id} gap={0} fill {...(!user && HIDDEN)}>
                    {children}
                </Stack>
            )}
            {!(user && fits) && (
                <Screen isTab={isTab} title={t(isTab ? `common.tabs.${name}` : "common.appName")}>
                    <EmptyState
                        icon={`${TAB_ICONS[name] ?? "lock-closed"}-outline`}
                        title={t(`auth.${reason}`)}
                        message={t(`auth.${reason}Message`)}
                        action={
                            !user && {
                                title: t("auth.signIn"),
                                onPress: () => navigation.navigate("SignIn"),
                            }
                        }
                    />
                </Screen>
            )}
        </>
    );
};

export const gatedLayout = ({ route: { name }, children }) => {
    const access = ROUTES[name]?.access;
    return access ? (
        <AccessGate name={name} access={access}>
            {children}
        </AccessGate>
    ) : (
        children
    );
};
