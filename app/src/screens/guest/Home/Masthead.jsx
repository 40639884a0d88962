import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Gradient from "../../../components/atoms/Gradient/Gradient";
import Icon from "../../../components/atoms/Icon/Icon";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import InboxButton from "../../../components/molecules/InboxButton/InboxButton";
import { useUnreadCount } from "../../../queries/notifications";
import { usePlace } from "../../../stores/filters";
import { usePlaceWords } from "../../../utils/usePlaceWords";
import { styles } from "./styles";

const Masthead = () => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const unread = useUnreadCount();
    const place = usePlaceWords().title(usePlace());
    return (
        <Gradient style={{ paddingTop: useSafeAreaInsets().top }}>
            <Stack style={styles.masthead}>
                <Row>
                    <Text variant="headline" tone="white" role="heading" style={styles.brand}>
                        {t("common.appName")}
                    </Text>
                    <Touchable
                        label={t("search.setTo", { filter: t("search.area"), value: place })}
                        onPress={() => navigate("AreaPicker")}
                        style={styles.place}
                    >
                        <Icon name="location" tone="white" size={15} />
                        <Text variant="tag" tone="white" numberOfLines={2} style={styles.placeName}>
                            {place}
                        </Text>
                        <Icon name="chevron-down" tone="white" size={14} />
                    </Touchable>
                    <InboxButton unreadCount={unread} />
                </Row>
                <Row gap={0} style={styles.searchBar}>
                    <Touchable onPress={() => navigate("Search")} style={styles.searchField}>
                        <Icon name="search" tone="muted" />
                        <Text tone="muted" fill numberOfLines={1}>
                            {t("search.placeholder")}
                        </Text>
                    </Touchable>
                    <RoundButton
                        on="card"
                        icon="options-outline"
                        label={t("search.filters")}
                        onPress={() => navigate("Filters")}
                    />
                </Row>
            </Stack>
        </Gradient>
    );
};

export default Masthead;
