import { useMutation, useQuery } from "@tanstack/react-query";
import * as api from "../api/listings";
import { paged } from "./paged";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";
import { useOnceMutation } from "./useOnceMutation";

// A listing is a restaurant as its manager sees it.
const LISTINGS = [ACCOUNT, "listings"];

const keyOf = (id) => [...LISTINGS, "one", id];

const remember = (listing) => queryClient.setQueryData(keyOf(listing.id), listing);

export const useListings = () => useAccountPages(paged([...LISTINGS, "all"], api.fetchListings));

export const useListing = (id, options) =>
    useAccountQuery({ queryKey: keyOf(id), queryFn: () => api.fetchListing(id), ...options });

// Read afresh when an editor opens and then left alone, so that no refresh disturbs the form.
export const useListingToEdit = (id) =>
    useListing(id, { queryKey: [...LISTINGS, "editing", id], staleTime: "static", gcTime: 0 });

export const usePreview = (id) =>
    useAccountQuery({
        queryKey: [...LISTINGS, "preview", id],
        queryFn: () => api.fetchPreview(id),
        gcTime: 0,
    });

export const usePublish = (id, onPublished) =>
    useMutation({
        mutationFn: () => api.publishListing(id),
        onSuccess: (listing) => onPublished(remember(listing)),
    });

export const useSaveSchedule = (id) =>
    useMutation({ mutationFn: (schedule) => api.saveSchedule(id, schedule), onSuccess: remember });

// Changes are sent in the order made, and each stays under way until the screen shows it.
const IN_TURN = {
    scope: { id: "listings" },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LISTINGS }),
    meta: { refreshes: [["search"], ["restaurant"]] },
};

// Changes the record with this `id`, or else adds one.
export const useSaveRecord = ({ id, ...place }) =>
    useOnceMutation(
        (record, key) =>
            id ? api.changeRecord(place.collection, id, record) : api.addRecord(place, record, key),
        IN_TURN,
    );

export const useDeleteRecord = (collection, id) =>
    useMutation({ ...IN_TURN, mutationFn: () => api.deleteRecord(collection, id) });

const stationsNear = ({ lat, lng }) => ({
    queryKey: ["stationsNear", lat, lng],
    queryFn: () => api.fetchNearbyStations({ lat, lng }),
    staleTime: "static",
});

export const findStationsNear = (pin) => queryClient.fetchQuery(stationsNear(pin));

export const useStationsNear = (pin) => useQuery(stationsNear(pin));
