import { one, run } from "../../db/statements.js";

export const countGuesses = one(`
    SELECT total(account = :account AND address = :address) AS together,
        total(account = :account) AS account, total(address = :address) AS address
    FROM passwordGuesses WHERE (account = :account OR address = :address) AND createdAt > :since`);

export const insertGuess = run(
    "INSERT INTO passwordGuesses (account, address, createdAt) VALUES (:account, :address, :now)",
);

export const deleteGuesses = run(
    "DELETE FROM passwordGuesses WHERE account = :account AND address = :address",
);

export const deleteGuessesBefore = run(
    "DELETE FROM passwordGuesses WHERE createdAt <= ? LIMIT 500",
);
