import { client } from "./client";

export const signUp = (details) => client.post("/auth/signup", details);

export const signIn = (credentials) => client.post("/auth/signin", credentials);

export const signOut = () => client.post("/auth/signout");

export const fetchProfile = () => client.get("/me");

export const editProfile = (changes) => client.patch("/me", changes);

export const applyForRole = (role) => client.post("/me/application", { role });

export const changePassword = (passwords) => client.post("/me/password", passwords);

export const requestResetCode = (account) => client.post("/auth/reset-code", account);

export const resetPassword = (reset) => client.post("/auth/reset", reset);

export const fetchDeletion = () => client.get("/me/deletion");

export const deleteAccount = (data) => client.delete("/me", { data });
