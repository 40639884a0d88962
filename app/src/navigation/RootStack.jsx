import { useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { useNotifications } from "../notifications/useNotifications";
import { useProfile } from "../queries/session";
import { useSession } from "../stores/session";
import { gatedLayout } from "./AccessGate";
import { ROUTES, STACKED } from "./routes";
import Tabs from "./Tabs";

const { Navigator, Screen } = createNativeStackNavigator();

const useSignInAfterExpiry = () => {
    const navigation = useNavigation();
    const expired = useSession((session) => session.expired);
    useEffect(() => {
        if (expired) navigation.navigate("SignIn", { resumes: true });
    }, [expired, navigation]);
};

// Always mounted, so it also holds what must go on whichever screen is open.
const RootStack = () => {
    useProfile();
    useSignInAfterExpiry();
    useNotifications();
    return (
        <Navigator screenOptions={{ headerShown: false }} screenLayout={gatedLayout}>
            <Screen name="Tabs" component={Tabs} />
            {STACKED.map((name) => (
                <Screen
                    key={name}
                    name={name}
                    component={ROUTES[name].screen}
                    options={ROUTES[name].options}
                />
            ))}
        </Navigator>
    );
};

export default RootStack;
