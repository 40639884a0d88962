import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { useViewpoint } from "../../../hooks/useViewpoint";
import { useResultCount } from "../../../queries/search";
import { queryOf, startSearch, useFilters } from "../../../stores/filters";
import { useFormat } from "../../../utils/useFormat";
import { TOGGLES } from "../../../hooks/useFilterWords";

const isNarrowed = (filters) =>
    filters.genres.length > 0 || ["q", "budget", "date", ...TOGGLES].some((name) => filters[name]);

const NothingInView = ({ centre, onGoTo }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const filters = useFilters();
    const { data } = useResultCount(
        queryOf(
            { ...filters, reach: "anywhere", sort: "distance" },
            { ...useViewpoint(), ...centre },
        ),
    );
    const nearest = data?.items[0];
    const canClear = isNarrowed(filters);

    return (
        <Card barred role="status">
            <Stack gap={0}>
                <Text variant="title">{t("map.nothingHere")}</Text>
                <Text variant="caption">
                    {nearest
                        ? t("map.nearestIs", { distance: format.distance(nearest.distanceMeters) })
                        : data && t(canClear ? "map.noneAnywhere" : "search.nothingListed")}
                </Text>
            </Stack>
            {(nearest || canClear) && (
                <Row align="stretch">
                    {canClear && (
                        <Button
                            small
                            fill
                            kind="outline"
                            title={t("map.clearFilters")}
                            onPress={() => startSearch({ reach: filters.reach })}
                        />
                    )}
                    {nearest && (
                        <Button
                            small
                            fill
                            title={t("map.showNearest")}
                            onPress={() => onGoTo(nearest)}
                        />
                    )}
                </Row>
            )}
        </Card>
    );
};

export default NothingInView;
