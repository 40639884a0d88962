import { dotted, useFormat } from "../../../utils/useFormat";
import Card from "../../atoms/Card/Card";
import Icon from "../../atoms/Icon/Icon";
import Photo from "../../atoms/Photo/Photo";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import HeartButton from "../HeartButton/HeartButton";
import RestaurantTags from "../RestaurantTags/RestaurantTags";
import { styles } from "./styles";
import Times from "./Times";

const LONGEST_WALK_METERS = 2000;

const Distance = ({ meters, style }) => (
    <Row gap={2} style={style}>
        <Icon name={meters > LONGEST_WALK_METERS ? "navigate-outline" : "walk"} size={14} />
        <Text variant="caption">{useFormat().distance(meters)}</Text>
    </Row>
);

const PhotoAbove = ({ restaurant }) => {
    const format = useFormat();
    const { cover, genres, budgetBand, nearestStation, distanceMeters } = restaurant;
    return (
        <>
            <Photo path={cover?.cardUrl} style={styles.photo} />
            <Stack gap={6} style={styles.words}>
                <Stack gap={0}>
                    <Row align="flex-start">
                        <Text variant="title" fill numberOfLines={2}>
                            {format.name(restaurant)}
                        </Text>
                        {distanceMeters != null && (
                            <Distance meters={distanceMeters} style={styles.besideName} />
                        )}
                    </Row>
                    <Text variant="caption" numberOfLines={2}>
                        {dotted(
                            format.genres(genres.slice(0, 3)),
                            format.budget(budgetBand),
                            nearestStation && format.name(nearestStation),
                        )}
                    </Text>
                </Stack>
                <RestaurantTags {...restaurant} />
            </Stack>
        </>
    );
};

const PhotoBeside = ({ restaurant }) => {
    const format = useFormat();
    const { cover, genres, budgetBand, nearestStation, distanceMeters } = restaurant;
    return (
        <Stack gap={10} style={styles.compact}>
            <Row gap={12} align="flex-start">
                <Photo path={cover?.cardUrl} style={styles.thumbnail} />
                <Stack gap={1} fill>
                    <Text variant="title" numberOfLines={2} style={styles.clearOfHeart}>
                        {format.name(restaurant)}
                    </Text>
                    <Text variant="caption" numberOfLines={1}>
                        {format.genres(genres)}
                    </Text>
                    <Text variant="caption">{format.budget(budgetBand)}</Text>
                    <Row>
                        {distanceMeters != null && <Distance meters={distanceMeters} />}
                        {nearestStation && (
                            <Text variant="caption" fill numberOfLines={1}>
                                {format.name(nearestStation)}
                            </Text>
                        )}
                    </Row>
                </Stack>
            </Row>
            <RestaurantTags {...restaurant} />
        </Stack>
    );
};

// `compact` is for a card that lies over a map.
const RestaurantCard = ({
    restaurant,
    times = [],
    saved,
    compact,
    onPress,
    onPickTime,
    onToggleSaved,
    style,
}) => {
    const name = useFormat().name(restaurant);
    const Layout = compact ? PhotoBeside : PhotoAbove;
    return (
        <Card flush role="group" aria-label={name} style={style}>
            <Touchable onPress={() => onPress()}>
                <Layout restaurant={restaurant} />
            </Touchable>
            {times.length > 0 && <Times name={name} times={times} onPick={onPickTime} />}
            <HeartButton
                name={name}
                saved={saved}
                on={compact ? "card" : "photo"}
                onPress={onToggleSaved}
                style={compact ? styles.heartOnCard : styles.heart}
            />
        </Card>
    );
};

export default RestaurantCard;
