package diet

var japanese = vocabulary{
	terms: map[role]map[Diet]string{
		roleTerm: {
			Halal:      `ハラール, ハラル`,
			Kosher:     `コーシャ(ー), コーシェル`,
			Vegan:      `ヴィーガン, ビーガン, ヴィガン, 完全菜食`,
			Vegetarian: `ベジタリアン, ヴェジタリアン, 菜食`,
			Pescatarian: `ペスカタリアン, ペスカトリアン, ペスクタリアン, ペスコベジタリアン,
				ペスコ・ベジタリアン`,
			GlutenFree:  `グルテンフリー, グルテン・フリー, グルテン不使用`,
			DairyFree:   `デイリーフリー, 乳製品不使用, 乳製品フリー`,
			AlcoholFree: `アルコールフリー, ノンアルコール`,
		},
		roleRelatedTerm: {Vegan: `プラントベース`},
		roleProduct:     {GlutenFree: `グルテン`, DairyFree: `乳製品`, AlcoholFree: `アルコール`},
	},
	words: map[role]string{
		roleSubject: `レストラン, カフェ, 食堂, 店, 屋, 居酒屋, キッチン, ダイニング, ベーカリー, 料理,
			メニュー, 食事, 和食, フード, ランチ, ディナー, コース, 定食, 弁当, ラーメン, 醤油ラーメン,
			塩ラーメン, うどん, 寿司, 焼肉, 和牛, 肉, カレー, バーガー, ピザ, パスタ, ケバブ, パン, ケーキ,
			スイーツ, デザート, 菓子`,
		roleGeneric: `オプション, 選択肢`,
		roleProduct: `塩, ソルト, ピクルス, ワイン, ビール, 酒, カクテル, ドリンク, 飲料, 醤油, ソース,
			調味料`,
		roleUnrelated: `精肉, 肉屋, 食材店, 食品店, 食料品, スーパー, マーケット, ショップ, 教室, コスメ,
			店主, シェフ`,
		roleModifier: `の, な, 対応, に対応, にも対応, 認証, 認定, 取得, を取得した, 専門, 向け, 完全, 可,
			可能, あり, あります, です`,
		roleConjunction:    `と, や, または, および`,
		roleBoundary:       `を, が, は, も, で, に`,
		roleContrast:       `ですが, だが, しかし, 現在は`,
		roleNegativePrefix: `非, ノン, セミ`,
		roleHedge:          `元, 旧, 脱, 以前, かつて, ほぼ`,
		// "隣" (next to) and its like follow the other place.
		roleTrailingNegator: `非対応, 未対応, 不対応, 対応外, 対象外, 未取得, 未認証, 未認定, 不可, 不使用,
			不向き, 以外, ではない, ではありません, じゃない, ない, なく, なかった, なし, 無, ません,
			おらず, せず, できず, 難しい, 終了, 中止, 停止, 休止, 廃止, やめ, 予定, 準備中, でした, だった,
			ng, 隣, 近く, 向かい`,
		roleImitation: `風, スタイル, 系, 的, っぽい, もどき, フレンドリー`,
		// Japanese has no spaces, so these words would otherwise match a phrase inside them.
		roleUnknown: `ハラルド, ハラルト, マハラル, 野菜, 惣菜, 総菜, 旬菜, 酒菜, 山菜, 前菜, 是非, 非常,
			非日常, 地元, 元祖, 元気, 元町, おもてなし, 無添加, 無農薬, 無料, だけでなく`,
	},
}
