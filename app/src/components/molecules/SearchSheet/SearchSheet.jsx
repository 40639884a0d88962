import { useLayout } from "../../../theme";
import Stack from "../../atoms/Stack/Stack";
import EmptyState from "../EmptyState/EmptyState";
import LoadingCards from "../LoadingCards/LoadingCards";
import QueryView from "../QueryView/QueryView";
import SearchField from "../SearchField/SearchField";
import SectionCard from "../SectionCard/SectionCard";
import Sheet from "../Sheet/Sheet";

// The items of `query` under a search field. `field` and `empty` hold the props of those parts.
const SearchSheet = ({ field, query, renderItem, empty, children, ...sheet }) => (
    <Sheet {...sheet}>
        <SearchField autoFocus {...field} />
        {/* Tall whatever is found, so that the field stays put while typing. */}
        <Stack style={{ minHeight: useLayout().height }}>
            <QueryView query={query} loading={<LoadingCards count={2} flush />}>
                {({ items }) =>
                    items.length > 0 ? (
                        <SectionCard>{items.map(renderItem)}</SectionCard>
                    ) : (
                        <EmptyState {...empty} />
                    )
                }
            </QueryView>
            {children}
        </Stack>
    </Sheet>
);

export default SearchSheet;
