import { useFormat } from "../../../utils/useFormat";
import DecisionButtons from "./DecisionButtons";
import { standingOf } from "./restaurantStanding";

const RestaurantDecisions = ({ restaurant, small }) => {
    const name = useFormat().name(restaurant);
    const { decisions } = standingOf(restaurant);
    if (decisions.length === 0) return null;
    return (
        <DecisionButtons
            kind="restaurants"
            record={restaurant}
            name={name}
            decisions={decisions}
            small={small}
        />
    );
};

export default RestaurantDecisions;
