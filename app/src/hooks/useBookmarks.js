import { useTranslation } from "react-i18next";
import { usePendingBookmarks, useSavedIds, useSetBookmark } from "../queries/bookmarks";
import { showToast } from "../stores/toast";
import { useSignInFirst } from "./useSignInFirst";

// A heart shows its last tap while the server is asked, and the server's word after that.
export const useBookmarks = () => {
    const { t } = useTranslation();
    const signInFirst = useSignInFirst();
    const { data: savedIds = [] } = useSavedIds();
    const pending = usePendingBookmarks();
    const { mutate } = useSetBookmark(savedIds, ({ message: reason }, { saved }) =>
        showToast(t(saved ? "restaurant.couldNotSave" : "restaurant.couldNotUnsave", { reason })),
    );

    const isSaved = (id) =>
        pending.findLast((tap) => tap.id === id)?.saved ?? savedIds.includes(id);

    const toggle = ({ id }) => {
        const saved = !isSaved(id);
        signInFirst(() => mutate({ id, saved }));
    };

    return { isSaved, toggle };
};
