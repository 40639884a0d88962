import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import PhotoGrid from "../../../components/molecules/PhotoGrid/PhotoGrid";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

// The opening of a report, which a tap shows in full.
const ReportCard = ({ report: { title, body, photos, reporterName, visitDate } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [isOpen, setOpen] = useState(false);
    const heading = (
        <>
            <Row>
                <IconTile icon="person" round />
                <Stack gap={0} fill>
                    <Text variant="tag">
                        {reporterName || t("restaurant.reports.formerMember")}
                    </Text>
                    <Text variant="caption">
                        {t("restaurant.reports.visited", { date: format.fullDate(visitDate) })}
                    </Text>
                </Stack>
            </Row>
            <Text variant="title">{title}</Text>
        </>
    );
    return (
        <Card>
            <Touchable onPress={() => setOpen(true)} style={styles.opening}>
                {heading}
                <Text numberOfLines={3}>{body.replace(/\s+/g, " ")}</Text>
                <Text variant="tag" tone="action">
                    {t("restaurant.reports.read")}
                </Text>
            </Touchable>
            <PhotoGrid photos={photos} most={3} />
            {isOpen && (
                <Sheet title={t("restaurant.reports.one")} onClose={() => setOpen(false)}>
                    <Card>
                        {heading}
                        <Text selectable style={styles.body}>
                            {body}
                        </Text>
                        <PhotoGrid photos={photos} />
                    </Card>
                </Sheet>
            )}
        </Card>
    );
};

export default ReportCard;
