import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useListingToEdit } from "../../../queries/listings";

// `children` is a function of the listing, as it is when the screen opens.
const EditorScreen = ({ title, restaurantId, children }) => (
    <Screen title={title}>
        <QueryView query={useListingToEdit(restaurantId)}>{children}</QueryView>
    </Screen>
);

export default EditorScreen;
