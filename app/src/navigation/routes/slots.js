import SlotCalendar from "../../screens/manager/SlotCalendar";
import SlotDay from "../../screens/manager/SlotDay";
import SlotPattern from "../../screens/manager/SlotPattern";

const RESTAURANT = "manager/restaurants/:restaurantId";

export default {
    SlotCalendar: { screen: SlotCalendar, path: `${RESTAURANT}/slots`, access: "manager" },
    SlotDay: { screen: SlotDay, path: `${RESTAURANT}/slots/:date`, access: "manager" },
    SlotPattern: { screen: SlotPattern, path: `${RESTAURANT}/slot-pattern`, access: "manager" },
};
