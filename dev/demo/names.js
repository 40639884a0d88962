const names = (list) =>
    list
        .trim()
        .split(/\s*,\s*/)
        .map((forms) => forms.split("="));

// Invented house names, as [Japanese, Latin, reading], by the tradition that they sound like.
export const HOUSE_NAMES = {
    japanese: names(`
        とり風=Torikaze=とりかぜ, 月影=Tsukikage=つきかげ, 青波=Aonami=あおなみ,
        星合=Hoshiai=ほしあい, 火群=Homura=ほむら, 雲路=Kumoji=くもじ,
        宵待=Yoimachi=よいまち, 朝凪=Asanagi=あさなぎ, 霧笛=Muteki=むてき,
        花筏=Hanaikada=はないかだ, 雪丸=Yukimaru=ゆきまる, 空豆=Soramame=そらまめ,
        風花=Kazahana=かざはな, 小春日=Koharubi=こはるび, 灯火=Tomoshibi=ともしび,
        天の川=Amanogawa=あまのがわ, 麦雨=Bakuu=ばくう, 夕映=Yubae=ゆうばえ,
        七曜=Shichiyo=しちよう, 霞亭=Kasumitei=かすみてい, 白南風=Shirahae=しらはえ,
        茜雲=Akanegumo=あかねぐも, 十六夜=Izayoi=いざよい, 雨宿=Amayadori=あまやどり,
        初雁=Hatsukari=はつかり, 虹ノ屋=Nijinoya=にじのや, 東雲=Shinonome=しののめ,
        薄氷=Usurai=うすらい, 若草=Wakakusa=わかくさ, 朧=Oboro=おぼろ,
        木枯=Kogarashi=こがらし, 陽炎=Kagero=かげろう, 遠雷=Enrai=えんらい,
        時雨=Shigure=しぐれ, 綿雲=Watagumo=わたぐも, 日和=Hiyori=ひより,
        瑞風=Mizukaze=みずかぜ`),
    italian: names(`
        ヌーヴォラ=Nuvola, チェレステ=Celeste, ブレッツァ=Brezza, トラモント=Tramonto,
        ルジャーダ=Rugiada, コメータ=Cometa, アルバ=Alba, ポネンテ=Ponente, セレーノ=Sereno`),
    french: names(`
        ニュアージュ=Nuage, ゼフィール=Zephyr, プティ・シエル=Petit Ciel, ロゼ・ドゥ・マタン=Rosee du Matin,
        ミストラル=Mistral, ベル・リュンヌ=Belle Lune, アリゼ=Alize`),
    chinese: names(
        `
        彩雲楼=Saiunro=さいうんろう, 天風閣=Tenpukaku=てんぷうかく, 星河=Seiga=せいが,
        翠月=Suigetsu=すいげつ, 飛雲=Hiun=ひうん, 紅霞=Koka=こうか,
        碧空=Hekiku=へきくう`,
    ),
    korean: names(`ハヌル=Haneul, クルム=Gureum, ノウル=Noeul, パラム=Baram, ビョル=Byeol`),
    english: names(`
        ブルーアワー=Blue Hour, ペーパーカイト=Paper Kite, ノースウィンド=North Wind, サンシャワー=Sunshower,
        ハーフムーン=Half Moon, テイルウィンド=Tailwind, デイブレイク=Daybreak, シーラス=Cirrus,
        アフターグロウ=Afterglow, ムーンボウ=Moonbow, ウェザーベイン=Weathervane`),
};
