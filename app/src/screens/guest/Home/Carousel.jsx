import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import Card from "../../../components/atoms/Card/Card";
import Photo from "../../../components/atoms/Photo/Photo";
import Row from "../../../components/atoms/Row/Row";
import Skeleton from "../../../components/atoms/Skeleton/Skeleton";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import RestaurantTags from "../../../components/molecules/RestaurantTags/RestaurantTags";
import SectionLabel from "../../../components/molecules/SectionLabel/SectionLabel";
import { dotted, useFormat } from "../../../utils/useFormat";
import { POSTER_GAP, styles } from "./styles";

const LARGE = { width: 276, height: 158 };
const SMALL = { width: 164, height: 120 };

const Poster = ({ restaurant, large }) => {
    const { navigate } = useNavigation();
    const format = useFormat();
    const { id, cover, genres, budgetBand, nearestStation } = restaurant;
    const size = large ? LARGE : SMALL;
    return (
        <Card
            flush
            onPress={() => navigate("Restaurant", { restaurantId: id })}
            style={{ width: size.width }}
        >
            <Photo path={cover?.cardUrl} style={size} />
            <Stack gap={6} style={styles.posterWords}>
                <Stack gap={0}>
                    <Text variant={large ? "title" : "strong"} tone="title" numberOfLines={1}>
                        {format.name(restaurant)}
                    </Text>
                    <Text variant="caption" numberOfLines={1}>
                        {dotted(
                            format.genres(genres.slice(0, 1)),
                            large && format.budget(budgetBand),
                            nearestStation && format.name(nearestStation),
                        )}
                    </Text>
                </Stack>
                {large && <RestaurantTags {...restaurant} />}
            </Stack>
        </Card>
    );
};

export const CarouselSkeleton = () => {
    const { t } = useTranslation();
    return (
        <Stack gap={20} role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
            {[LARGE, SMALL].map(({ width, height }) => (
                <Stack key={width}>
                    <Skeleton width={90} />
                    <Row gap={POSTER_GAP}>
                        {[1, 2, 3, 4, 5, 6].map((key) => (
                            <Skeleton key={key} width={width} height={height * 1.5} />
                        ))}
                    </Row>
                </Stack>
            ))}
        </Stack>
    );
};

const Carousel = ({ title, restaurants, large, onSeeAll }) => {
    const { t } = useTranslation();
    if (restaurants.length === 0) return null;
    return (
        <Stack gap={0} role="region" aria-label={title}>
            <SectionLabel
                title={title}
                action={{
                    title: t("common.seeAll"),
                    label: t("search.seeAllOf", { title }),
                    onPress: onSeeAll,
                }}
                style={styles.carouselLabel}
            />
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                snapToInterval={(large ? LARGE : SMALL).width + POSTER_GAP}
                decelerationRate="fast"
                contentContainerStyle={styles.posters}
            >
                {restaurants.map((restaurant) => (
                    <Poster key={restaurant.id} restaurant={restaurant} large={large} />
                ))}
            </ScrollView>
        </Stack>
    );
};

export default Carousel;
