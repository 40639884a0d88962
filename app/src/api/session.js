import { client } from "./client";

export const signUp = (details) => client.post("/auth/signup", details);

export const signIn = (credentials) => client.post("/auth/signin", credentials);

export const signOut = () => client.post("/auth/signout");

export const fetchProfile = () => client.get("/me");

export const editProfile = (changes) => client.patch("/me", changes);
