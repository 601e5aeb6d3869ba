package diet

import "regexp"

// turkishNegativeVerb matches a folded verb with a negative suffix: "sunmuyor", "bulunmamaktadır".
var turkishNegativeVerb = regexp.MustCompile(
	`^\pL{2,}m([iu]yor\pL*|[ae](z|zl[ae]r|y[ae]n|y[ae]c[ae]k\pL*|m[ae]kt[ae]\pL*|mis\pL*|dig\pL+))$`)

var turkish = vocabulary{
	terms: map[role]map[Diet]string{
		roleTerm: {
			Halal:       `helal(dir)`,
			Kosher:      `koşer(dir)`,
			Vegan:       `veganlar(a), vegandır`,
			Vegetarian:  `vejetaryen(ler|lere|dir), vejeteryan(lar|lara), vejetaryan, vejeteryen`,
			Pescatarian: `pesketaryen(ler|lere), pesketeryan`,
			GlutenFree:  `glutensiz(dir), gluten içermeyen, gluten içermez`,
			DairyFree:   `sütsüz, süt ürünsüz, süt ürünü içermeyen, süt ürünleri içermeyen`,
			AlcoholFree: `alkolsüz(dür)`,
		},
		roleRelatedTerm: {GlutenFree: `çölyak*`, DairyFree: `laktoz*`},
		roleProduct:     {AlcoholFree: `alkol(lü)`},
	},
	words: map[role]string{
		roleSubject: `restoran*, lokanta*, kafe*, mekan*, işletme*, pastane*, fırın*, büfe*, mutfak*,
			mutfağ*, yemek*, yemeğ*, yiyecek*, menüs*, menüler*, lezzet*, kahvaltı*, etler*, tavuk*, kebap*,
			köfte*, döner*, mezeler*, çorba*, tatlı*, ekmek*, burgerler*, pizzalar*`,
		roleGeneric: `seçenek*, seçeneğ*, alternatif*, çeşit*, ürün*`,
		roleProduct: `tuz(u|lu), turşu*, şarap*, şarab*, bira(lar|ları|sı), içecek*, içki*, kokteyl*, süt,
			sos(lar|u)`,
		roleUnrelated: `kasap*, kasab*, bakkal*, marketi*, mağaza*, kurs*`,
		roleModifier: `sertifikalı(dır), tamamen, sadece, tüm, dostu, uygun(dur), için, var(dır),
			mevcut(tur), kesim, türk`,
		roleConjunction: `ve, veya, ya da, hem`,
		roleConnector:   `ile, sunan, sunar, sunuyor`,
		roleContrast:    `ama, fakat, ancak, şimdi`,
		roleHedge:       `eski(den), önceden, yakında, neredeyse, sözde, belki`,
		// Postpositions such as "yanında" (next to) follow the other place.
		roleTrailingNegator: `değil*, yok(tur|tu), hariç, dışı(nda), sertifikasız, kalmadı, kaldırıl*,
			iptal, hayır, yanı(nda|ndaki), karşısı(nda|ndaki), yakını(nda|ndaki), bitişiğ*`,
		roleImitation: `tarz*, usul*, gibi, benzeri`,
		roleUnknown: `helal olsun, helal sana, hakkını helal, hakkınızı helal, pekmez, vazgeçilmez,
			unutulmaz, inanılmaz`,
	},
}
