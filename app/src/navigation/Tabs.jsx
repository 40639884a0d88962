import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/atoms/Icon/Icon";
import { useUnreadCount } from "../queries/notifications";
import { fonts, palette } from "../theme";
import { gatedLayout } from "./AccessGate";
import { ROUTES, TAB_ICONS, TABS } from "./routes";

const { Navigator, Screen } = createBottomTabNavigator();

const Tabs = () => {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const unreadCount = useUnreadCount();
    const optionsFor = ({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarIcon: ({ focused, color }) => (
            <Icon name={`${TAB_ICONS[name]}${focused ? "" : "-outline"}`} color={color} size={24} />
        ),
        tabBarBadge: (name === "Bookings" && unreadCount) || undefined,
        tabBarBadgeStyle: { backgroundColor: palette.danger, fontFamily: fonts.bold, fontSize: 11 },
        tabBarActiveTintColor: palette.action,
        tabBarInactiveTintColor: palette.muted,
        // As on iOS by default. Five scaled labels would be cut off, in height and in width.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
            fontFamily: fonts.bold,
            fontWeight: "normal",
            fontSize: 10.5,
            lineHeight: 16,
        },
        tabBarStyle: { height: 60 + bottom, paddingTop: 2, backgroundColor: palette.bar },
    });
    return (
        <Navigator screenOptions={optionsFor} screenLayout={gatedLayout}>
            {TABS.map((name) => (
                <Screen key={name} name={name} component={ROUTES[name].screen} />
            ))}
        </Navigator>
    );
};

export default Tabs;
