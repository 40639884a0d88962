import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { fetchRestaurant, fetchRestaurantReports } from "../api/restaurants";
import { useOfflineCopy } from "./offline/useOfflineCopy";
import { paged } from "./paged";

export const RESTAURANT = ["restaurant"];

const keptPage = ({ page }, id) => page(id);

export const useRestaurant = (id) =>
    useOfflineCopy(
        useQuery({ queryKey: [...RESTAURANT, id], queryFn: () => fetchRestaurant(id) }),
        keptPage,
        id,
    );

const keptReports = ({ page }, id) => page(id) && { items: page(id).reports };

export const useRestaurantReports = (id) =>
    useOfflineCopy(
        useInfiniteQuery(
            paged([...RESTAURANT, id, "reports"], (request) => fetchRestaurantReports(id, request)),
        ),
        keptReports,
        id,
    );
