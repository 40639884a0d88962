import { inTurn } from "./catalogue.js";

const TEMPLATES = [
    ({ nameLatin }, dish) => ({
        title: `${dish[1]}, done with care`,
        body: `${nameLatin} is easy to walk past, and that would be a mistake. I asked for what they are known for and watched it come together from my seat. Nothing was hurried, the seasoning was exact, and the staff noticed an empty glass before I did.\n\nGo early if you want quiet: an hour later every seat was taken.`,
    }),
    ({ name }, dish) => ({
        title: `また食べたくなる「${dish[0]}」`,
        body: `駅から少し歩いた先にある「${name}」を訪ねました。お目当ては${dish[0]}。ひと口目から素材の良さが伝わり、最後まで飽きさせない味付けです。店内は落ち着いた雰囲気で、スタッフの気配りも行き届いていました。\n\n混み合う時間帯は満席になることも多いので、早めの来店がおすすめです。`,
    }),
    ({ nameLatin }) => ({
        title: "A room to linger in",
        body: `Four of us came to ${nameLatin} for an hour and stayed for two. The tables are far enough apart to talk, the portions suit sharing, and the kitchen happily worked around an allergy. The bill was smaller than any of us had guessed.`,
    }),
];

export const reportsFor = ({ number, profile, cuisine }) =>
    Array.from({ length: inTurn([2, 1, 2, 0], number) }, (_, turn) =>
        inTurn(TEMPLATES, number + turn)(profile, cuisine.dish),
    );
