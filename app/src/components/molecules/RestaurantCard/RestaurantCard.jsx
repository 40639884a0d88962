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

const Distance = ({ meters }) => (
    <Row gap={2} style={styles.distance}>
        <Icon name={meters > LONGEST_WALK_METERS ? "navigate-outline" : "walk"} size={14} />
        <Text variant="caption">{useFormat().distance(meters)}</Text>
    </Row>
);

// `compact` puts a small photo beside the words, for a card that lies over a map.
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
    const format = useFormat();
    const { cover, genres, budgetBand, nearestStation, distanceMeters } = restaurant;
    const name = format.name(restaurant);
    return (
        <Card flush role="group" aria-label={name} style={style}>
            <Touchable onPress={() => onPress()} style={compact && styles.sideBySide}>
                <Photo path={cover?.cardUrl} style={compact ? styles.thumbnail : styles.photo} />
                <Stack gap={6} fill={compact} style={styles.words}>
                    <Stack gap={0}>
                        <Row align="flex-start">
                            <Text variant="title" fill numberOfLines={2}>
                                {name}
                            </Text>
                            {distanceMeters != null && <Distance meters={distanceMeters} />}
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
            </Touchable>
            {times.length > 0 && <Times name={name} times={times} onPick={onPickTime} />}
            <HeartButton
                name={name}
                saved={saved}
                onPress={onToggleSaved}
                style={compact ? styles.heartOnThumbnail : styles.heart}
            />
        </Card>
    );
};

export default RestaurantCard;
