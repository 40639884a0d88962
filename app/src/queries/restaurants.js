import { useQuery } from "@tanstack/react-query";
import { fetchRestaurant } from "../api/restaurants";

export const useRestaurant = (id) =>
    useQuery({ queryKey: ["restaurant", id], queryFn: () => fetchRestaurant(id) });
