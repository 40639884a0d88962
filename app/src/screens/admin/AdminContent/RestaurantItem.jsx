import { useNavigation } from "@react-navigation/native";
import Stack from "../../../components/atoms/Stack/Stack";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import RestaurantDecisions from "../moderating/RestaurantDecisions";
import RestaurantNotices from "../moderating/RestaurantNotices";
import RestaurantSummary from "../moderating/RestaurantSummary";
import { styles } from "../moderating/styles";
import TrendingRow from "../moderating/TrendingRow";

const RestaurantItem = ({ record: restaurant }) => {
    const navigation = useNavigation();
    const { id: restaurantId, status } = restaurant;
    return (
        <SectionCard>
            <Stack style={styles.block}>
                <RestaurantSummary
                    restaurant={restaurant}
                    onPress={() => navigation.push("AdminRestaurant", { restaurantId })}
                />
                {status === "hidden" && (
                    <>
                        <RestaurantNotices restaurant={restaurant} />
                        <RestaurantDecisions restaurant={restaurant} small />
                    </>
                )}
            </Stack>
            {status === "live" && <TrendingRow restaurant={restaurant} />}
        </SectionCard>
    );
};

export default RestaurantItem;
