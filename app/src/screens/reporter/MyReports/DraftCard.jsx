import { countCharacters } from "@soraseki/domain/text.js";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import { dotted, useFormat } from "../../../utils/useFormat";

const DraftCard = ({ draft: { restaurant, title, body, photos }, onPress }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Card barred onPress={onPress}>
            <Row align="flex-start">
                <Stack gap={2} fill>
                    <Text variant="title" numberOfLines={2}>
                        {title.trim() || t("reports.untitled")}
                    </Text>
                    <Text variant="caption">
                        {dotted(
                            restaurant && format.name(restaurant),
                            t("reports.characters", { count: countCharacters(body.trim()) }),
                            photos.length > 0 && t("reports.photoCount", { count: photos.length }),
                        )}
                    </Text>
                </Stack>
                <Tag solid tone="muted" icon="create" title={t("reports.draft")} />
            </Row>
        </Card>
    );
};

export default DraftCard;
