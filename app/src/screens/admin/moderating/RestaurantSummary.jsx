import { formatPhone } from "@soraseki/domain/phone.js";
import Photo from "../../../components/atoms/Photo/Photo";
import RestaurantStatus from "../../../components/molecules/RestaurantStatus/RestaurantStatus";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";
import Summary from "./Summary";

const RestaurantSummary = ({ restaurant, onPress }) => {
    const format = useFormat();
    const { cover, status, genres, address, phone } = restaurant;
    return (
        <Summary
            picture={<Photo path={cover?.cardUrl} style={styles.cover} />}
            tags={<RestaurantStatus status={status} />}
            name={format.name(restaurant)}
            details={[format.genres(genres), address, formatPhone(phone)]}
            onPress={onPress}
        />
    );
};

export default RestaurantSummary;
