import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { useBottomSpace, useLayout } from "../../../theme";
import Spinner from "../../atoms/Spinner/Spinner";
import LoadingCards from "../LoadingCards/LoadingCards";
import PullToRefresh from "../PullToRefresh/PullToRefresh";
import QueryView from "../QueryView/QueryView";
import { styles } from "./styles";

const idOf = ({ id }) => id;

// An endless list of cards over a query made with `paged`, in two columns on a tablet.
const PagedList = ({
    query,
    renderItem,
    header,
    empty,
    loading = <LoadingCards wide />,
    ...props
}) => {
    const { columns } = useLayout();
    const paddingBottom = useBottomSpace();
    const { hasNextPage, isFetchingNextPage } = query;
    return (
        <QueryView query={query} loading={loading}>
            {({ items }) => (
                <View style={styles.column}>
                    <FlashList
                        data={items}
                        numColumns={columns}
                        // In a plain grid, cards of different heights overlap after a resize.
                        masonry={columns > 1}
                        keyExtractor={idOf}
                        renderItem={({ item, index }) => (
                            <View style={styles.cell}>{renderItem(item, index)}</View>
                        )}
                        ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
                        ListEmptyComponent={empty}
                        ListFooterComponent={
                            isFetchingNextPage ? <Spinner style={styles.cell} /> : null
                        }
                        onEndReached={() =>
                            hasNextPage && !isFetchingNextPage && query.fetchNextPage()
                        }
                        onEndReachedThreshold={1.5}
                        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
                        // Otherwise a card added at the top lands above the visible part.
                        maintainVisibleContentPosition={{ disabled: true }}
                        keyboardShouldPersistTaps="handled"
                        keyboardDismissMode="on-drag"
                        tabIndex={0}
                        contentContainerStyle={{ ...styles.content, paddingBottom }}
                        {...props}
                    />
                </View>
            )}
        </QueryView>
    );
};

export default PagedList;
