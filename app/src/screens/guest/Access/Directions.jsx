import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import AccessMap from "../../../components/molecules/AccessMap/AccessMap";
import Banner from "../../../components/molecules/Banner/Banner";
import Page from "../../../components/molecules/Page/Page";
import { showToast } from "../../../stores/toast";
import { useLayout } from "../../../theme";
import { dotted, useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

// Of the screen's height: it leaves the walk in view, and room to scroll by.
const MAP_SHARE = 0.48;

const Directions = ({ restaurant }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const height = useLayout().height * MAP_SHARE;
    const { address, nearestStation: station } = restaurant;

    const copyAddress = async () => {
        await Clipboard.setStringAsync(address);
        showToast(t("map.addressCopied"));
    };

    return (
        <Page
            gap={12}
            footer={
                <Button icon="copy-outline" title={t("map.copyAddress")} onPress={copyAddress} />
            }
        >
            <AccessMap restaurant={restaurant} style={[styles.map, { height }]} />
            {station && (
                <Banner
                    icon="walk"
                    heading={t("map.from", { station: format.name(station) })}
                    figure={t("map.walk", { minutes: station.walkMinutes })}
                    caption={`${format.number(station.walkMeters)} m`}
                />
            )}
            <Card barred>
                <Stack gap={2}>
                    <Text variant="strong" numberOfLines={2} selectable>
                        {dotted(format.name(restaurant), format.otherName(restaurant))}
                    </Text>
                    <Text variant="header" selectable>
                        {address}
                    </Text>
                    <Text variant="caption">{t("map.addressHint")}</Text>
                </Stack>
            </Card>
        </Page>
    );
};

export default Directions;
