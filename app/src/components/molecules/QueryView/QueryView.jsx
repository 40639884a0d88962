import ErrorNotice from "../ErrorNotice/ErrorNotice";
import ErrorState from "../ErrorState/ErrorState";
import LoadingCards from "../LoadingCards/LoadingCards";
import { styles } from "./styles";

// The loading, error and offline states of a query. `children` is a function of its data.
// Offline, what was loaded before stays in view; once the server refuses, it does not.
const QueryView = ({ query, loading = <LoadingCards />, children }) => {
    const { data, error, refetch } = query;
    const hasData = data !== undefined;
    if (error && !(hasData && error.isOffline))
        return <ErrorState error={error} onRetry={refetch} />;
    if (!hasData) return loading;
    return (
        <>
            <ErrorNotice error={error} onRetry={refetch} style={styles.strip} />
            {children(data)}
        </>
    );
};

export default QueryView;
