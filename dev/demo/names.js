const pairs = (list) =>
    list
        .trim()
        .split(/\s*,\s*/)
        .map((pair) => pair.split("="));

// Invented house names, as [Japanese, Latin], by the tradition that they sound like.
export const HOUSE_NAMES = {
    japanese: pairs(`
        とり風=Torikaze, 月影=Tsukikage, 青波=Aonami, 星合=Hoshiai, 火群=Homura, 雲路=Kumoji,
        宵待=Yoimachi, 朝凪=Asanagi, 霧笛=Muteki, 花筏=Hanaikada, 雪丸=Yukimaru, 空豆=Soramame,
        風花=Kazahana, 小春日=Koharubi, 灯火=Tomoshibi, 天の川=Amanogawa, 麦雨=Bakuu,
        夕映=Yubae, 七曜=Shichiyo, 霞亭=Kasumitei, 白南風=Shirahae, 茜雲=Akanegumo,
        十六夜=Izayoi, 雨宿=Amayadori, 初雁=Hatsukari, 虹ノ屋=Nijinoya, 東雲=Shinonome,
        薄氷=Usurai, 若草=Wakakusa, 朧=Oboro, 木枯=Kogarashi, 陽炎=Kagero, 遠雷=Enrai,
        時雨=Shigure, 綿雲=Watagumo, 日和=Hiyori, 瑞風=Mizukaze`),
    italian: pairs(`
        ヌーヴォラ=Nuvola, チェレステ=Celeste, ブレッツァ=Brezza, トラモント=Tramonto,
        ルジャーダ=Rugiada, コメータ=Cometa, アルバ=Alba, ポネンテ=Ponente, セレーノ=Sereno`),
    french: pairs(`
        ニュアージュ=Nuage, ゼフィール=Zephyr, プティ・シエル=Petit Ciel, ロゼ・ドゥ・マタン=Rosee du Matin,
        ミストラル=Mistral, ベル・リュンヌ=Belle Lune, アリゼ=Alize`),
    chinese: pairs(
        `彩雲楼=Saiunro, 天風閣=Tenpukaku, 星河=Seiga, 翠月=Suigetsu, 飛雲=Hiun, 紅霞=Koka, 碧空=Hekiku`,
    ),
    korean: pairs(`ハヌル=Haneul, クルム=Gureum, ノウル=Noeul, パラム=Baram, ビョル=Byeol`),
    english: pairs(`
        ブルーアワー=Blue Hour, ペーパーカイト=Paper Kite, ノースウィンド=North Wind, サンシャワー=Sunshower,
        ハーフムーン=Half Moon, テイルウィンド=Tailwind, デイブレイク=Daybreak, シーラス=Cirrus,
        アフターグロウ=Afterglow, ムーンボウ=Moonbow, ウェザーベイン=Weathervane`),
};
