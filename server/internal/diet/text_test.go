package diet

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func detectInName(name string) []Diet { return DetectSignals(Evidence{Name: name}) }

func detectInSummary(summary string) []Diet { return DetectSignals(Evidence{Summary: summary}) }

func assertDiets(t *testing.T, detect func(string) []Diet, expectedByText map[string][]Diet) {
	t.Helper()
	for text, expected := range expectedByText {
		assert.Equal(t, expected, detect(text), text)
	}
}

func assertNoDiets(t *testing.T, detect func(string) []Diet, texts ...string) {
	t.Helper()
	for _, text := range texts {
		assert.Empty(t, detect(text), text)
	}
}

func TestNameStatesDiet(t *testing.T) {
	assertDiets(t, detectInName, map[string][]Diet{
		"Karim's HALAL Grill":           {Halal},
		"No. 1 Halal Chicken":           {Halal},
		"Non-Stop Halal":                {Halal},
		"Halal Grill (No Alcohol)":      {Halal},
		"Halal Butcher & Grill":         {Halal},
		"Glatt Kosher Corner":           {Kosher},
		"Fern - Vegan & Gluten Free":    {Vegan, GlutenFree},
		"Vegan Coffee Shop":             {Vegan},
		"247Vegan":                      {Vegan},
		"Will's Vegan Coffee":           {Vegan},
		"Madras Veg":                    {Vegetarian},
		"Vegan Banh Mi":                 {Vegan},
		"Veggie Corner":                 {Vegetarian},
		"Anand Pure Veg":                {Vegetarian},
		"The Pescetarian":               {Pescatarian},
		"Pesco-Vegetarian Kitchen":      {Pescatarian},
		"Gluten & Dairy Free Bakehouse": {GlutenFree, DairyFree},
		"The Alcohol-Free Bar":          {AlcoholFree},
		"Chez Sarah Cacher":             {Kosher},
		"Traiteur Cachère":              {Kosher},
		"L'Atelier Végétalien":          {Vegan},
		"Crêperie sans gluten":          {GlutenFree},
		"HELÂL KÖFTECİ":                 {Halal},
		"GLUTENSİZ FIRIN":               {GlutenFree},
		"Alkolsüz Balık Lokantası":      {AlcoholFree},
		"浅草ハラールラーメン":                    {Halal},
		"ｳﾞｨｰｶﾞﾝ食堂":                     {Vegan},
		"元祖HALAL焼肉":                     {Halal},
		"مطعم الحَلَال":                 {Halal},
		"المطعم النباتي":                {Vegetarian},
		"مطبخ نباتي صرف":                {Vegan},
	})
}

func TestNameNeedsWholeWord(t *testing.T) {
	assertNoDiets(t, detectInName,
		"", "Halali", "Shalal Falafel", "Hilal Lokantası", "Veganish", "Las Vegas Diner", "Kaşar Tost",
		"ハラルドの店", "野菜食堂", "مطعم الشلال", "مطعم الهلال")
}

func TestNameWithUnrelatedMeaningGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInName,
		"Kosher Salt", "The Kosher Pickle", "Meat & Two Veg", "The Old Dairy Free House", "Rien à Cacher",
		"Bière sans gluten", "Helal Olsun Meyhanesi", "مطعم ابن الحلال", "مقهى الحديقة النباتية",
		"The Dairy - Free Delivery", "Lactose-Free Gelato", "Plant-Based Kitchen")
}

func TestNegatedNameGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInName,
		"Non-Vegetarian Grill", "Non. Veg Hotel",
		"Golden Wok (Non Halal)", "Non–Halal Kitchen", "Not Kosher Deli", "Un-Kosher Deli", "Almost Vegan",
		"Kosher-Style Deli", "Kosher Style Deli", "Kosher–Style Deli", "Kosher (Style) Deli", "Vegan-ish", "Halal-Friendly Hotel Cafe",
		"非ハラール食堂", "ヴィーガン風カフェ", "مطعم غير نباتي")
}

func TestNameNegatedInAnotherLanguageGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInName,
		"Bakmi Ahong (Tidak Halal)", "Bakso Solo Bukan Halal", "Kedai Kopi Tak Halal", "Döner Haus (nicht halal)",
		"Snackbar Niet Halal", "Churrasco Não Vegan")
}

func TestDenialInSummaryCancelsName(t *testing.T) {
	assert.Empty(t, DetectSignals(Evidence{Name: "Halal Grill", Summary: "No longer halal."}))
}

func TestFindMentionsIncludesUnfavourableAndIndirectOnes(t *testing.T) {
	assertDiets(t, FindMentions, map[string][]Diet{
		"Best VEGAN brunch, and gluten free too!": {Vegan, GlutenFree},
		"They told me it's not halal.":            {Halal},
		"I'm coeliac and got ill.":                {GlutenFree},
		"The sauce had dairy in it.":              {DairyFree},
		"Aucun plat végétalien.":                  {Vegan},
		"Helal değil, alkol var.":                 {Halal, AlcoholFree},
		"ベジタリアンには向きません":                           {Vegetarian},
		"لا يوجد خيارات للنباتيين":                {Vegetarian},
	})
}

func TestFindMentionsIgnoresUnrelatedText(t *testing.T) {
	assertNoDiets(t, FindMentions, "", "Lovely terrace at Halali.", "Ustaya helal olsun!")
}
