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
		"Non-Vegetarian Grill", "Golden Wok (Non Halal)", "Non–Halal Kitchen", "Not Kosher Deli", "Un-Kosher Deli", "Almost Vegan",
		"Kosher-Style Deli", "Kosher Style Deli", "Kosher–Style Deli", "Kosher (Style) Deli", "Vegan-ish", "Halal-Friendly Hotel Cafe",
		"非ハラール食堂", "ヴィーガン風カフェ", "مطعم غير نباتي")
}

func TestSummaryStatesDiet(t *testing.T) {
	assertDiets(t, detectInSummary, map[string][]Diet{
		"Cafe with vegan and gluten-free options":                    {Vegan, GlutenFree},
		"Vegan, vegetarian, and dairy-free dishes in a bright room.": {Vegan, Vegetarian, DairyFree},
		"Bakery offering gluten-, nut- & dairy-free cakes.":          {GlutenFree, DairyFree},
		"No-frills spot for halal Indian & Pakistani fare.":          {Halal},
		"New York-style kosher deli.":                                {Kosher},
		"Vegan-friendly taqueria with craft beer.":                   {Vegan},
		"Vegan jackfruit tacos & natural wines.":                     {Vegan},
		"Pub with craft beers and vegan options.":                    {Vegan},
		"Pub with veggie options.":                                   {Vegetarian},
		"The menu is 100% gluten-free.":                              {GlutenFree},
		"All meat is certified halal.":                               {Halal},
		"Hip joint for vegan takes on fast food.":                    {Vegan},
		"Serves kosher dishes. The whole menu is dairy-free.":        {Kosher, DairyFree},
		"Fully halal.": {Halal},
		"Suitable for vegetarians and pescatarians.":                  {Vegetarian, Pescatarian},
		"Wood-fired pizzas (some gluten-free) and salads.":            {GlutenFree},
		"Vegan cafe in a former bank.":                                {Vegan},
		"Cafe near the station serving vegan food.":                   {Vegan},
		"Restaurant libanais halal.":                                  {Halal},
		"Vins naturels et cuisine végétalienne inventive.":            {Vegan},
		"Bistrot proposant des options végétariennes et sans gluten.": {Vegetarian, GlutenFree},
		"Pâtisseries sans lactose ni gluten.":                         {GlutenFree},
		"Restaurant casher pas cher.":                                 {Kosher},
		"Vegan ve glutensiz seçenekler sunan kafe.":                   {Vegan, GlutenFree},
		"Helal sertifikalı kebapçı.":                                  {Halal},
		"ハラール認証のラーメン店。":                                               {Halal},
		"駅の近くにある、ヴィーガンやグルテンフリーのメニューが人気のカフェ。":          {Vegan, GlutenFree},
		"動物性食材を使わないビーガン料理。":                           {Vegan},
		"مطعم يقدم أطباقاً نباتية وخالية من الغلوتين": {Vegetarian, GlutenFree},
		"مطعم لبناني حلال":                            {Halal},
	})
}

func TestNegationOfSomethingElseKeepsStatement(t *testing.T) {
	assertDiets(t, detectInSummary, map[string][]Diet{
		"Halal steakhouse with no alcohol.":         {Halal},
		"Halal grill that does not serve alcohol.":  {Halal},
		"Vegetarian and non-vegetarian dishes.":     {Vegetarian},
		"Vegetarian cafe, but not vegan.":           {Vegetarian},
		"No vegan dishes, but gluten-free options.": {GlutenFree},
		"No reservations. Kosher menu.":             {Kosher},
		"Formerly a kosher deli, now a vegan cafe.": {Vegan},
		"Restaurant halal sans alcool.":             {Halal},
		"مطعم حلال لا يقدم الكحول":                  {Halal},
	})
}

func TestLeadingNegationGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInSummary,
		"No vegan or gluten-free options.",
		"No gluten-free, dairy-free or vegan dishes.",
		"No gluten- or dairy-free options.",
		"No salads, soups or vegetarian mains.",
		"No special menus, e.g. vegan food.",
		"Steakhouse that doesn’t offer any halal meat.",
		"Doesn`t serve halal food.",
		"Unable to offer gluten-free dishes.",
		"Not available: vegan food; halal meat.",
		"They dont have vegan options.",
		"Neither halal nor kosher.",
		"Non-halal restaurant.",
		"Anything but kosher food.",
		"Not suitable for vegans.",
		"Pas d'options véganes ni sans gluten.",
		"Le restaurant n'est plus casher.",
		"Viande non certifiée halal.",
		"Ne vegan ne glutensiz yemek var.",
		"ノンハラールのレストラン。",
		"مطعم غير حلال",
		"لا يقدم أطباقاً نباتية أو خالية من الغلوتين",
		"مطعم مشويات وليس لديه طعام نباتي")
}

func TestTrailingNegationGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInSummary,
		"Halal not available.",
		"Vegan and gluten-free options are, sadly, unavailable.",
		"Vegan dishes and halal meat are not on the menu.",
		"Gluten-free pizza, but not for coeliacs.",
		"Gluten-free pizza (not coeliac-safe).",
		"Gluten-free pasta that may contain traces of wheat.",
		"Halal meat, though not certified.",
		"Halal food. Not certified.",
		"Kosher food: no",
		"Vegan options ❌",
		"Options végétariennes non disponibles.",
		"Etler helal değildir.",
		"Vegan veya glutensiz seçenek yok.",
		"Vejetaryen yemek bulunmamaktadır.",
		"Helal yemek sunmuyor.",
		"ハラール非対応のレストラン。",
		"ヴィーガンやグルテンフリーのメニューはありません。",
		"ハラール認証なしの店。",
		"الطعام الحلال غير متوفر")
}

func TestPastFutureOrUncertainStatementGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInSummary,
		"Formerly kosher deli.",
		"Bar in a former kosher bakery.",
		"Vegan cafe turned steakhouse.",
		"Kosher deli until 2019.",
		"Once served halal food.",
		"Vegan menu coming soon.",
		"Ask about gluten-free options.",
		"Halal food? Try the other branch.",
		"Ancien restaurant casher.",
		"Eskiden helal restoran.",
		"元ハラールレストラン。",
		"مطعم حلال سابقاً")
}

func TestImitationGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInSummary,
		"Kosher-style deli.",
		"Halal- or kosher-style meals.",
		"Kosher deli-style sandwiches.",
		"Tastes like kosher food.",
		"Vegan-inspired menu.",
		"Vegetarian-fed chicken.",
		"Cuisine de style casher.",
		"Koşer tarzı yemekler.",
		"コーシャ風の料理。")
}

func TestSummaryAboutDrinkOrIngredientGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInSummary,
		"Steaks finished with kosher salt.",
		"Kosher salt-crusted steaks.",
		"Deli with kosher pickles and sandwiches.",
		"Bistro with vegan wines.",
		"Bar with vegan and biodynamic wines.",
		"Pub serving gluten-free beer and burgers.",
		"Craft beers, including gluten-free options.",
		"Craft beers, some gluten-free.",
		"A kosher selection of wines.",
		"The wine on the menu is vegan.",
		"Chicken and veggie dishes.",
		"Cafe selling vegan candles.",
		"Bar avec bières sans gluten et pizzas.",
		"Glutensiz bira sunan restoran.",
		"グルテンフリーのビールがある店。",
		"دجاج مقلي بزيت نباتي")
}

func TestSummaryAboutAnotherPlaceOrPersonGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInSummary,
		"Pub next to a halal butcher.",
		"Pub opposite a popular kosher restaurant.",
		"Bar near a cafe serving halal food.",
		"Steakhouse with a vegan bakery next door.",
		"On a street lined with halal restaurants.",
		"Steakhouse from the team behind a vegan cafe.",
		"Halal meat only at our other location.",
		"Steakhouse run by a vegetarian.",
		"Grill whose chef is vegan.",
		"Bistro hosting vegan cooking classes.",
		"Bar à côté d'une boucherie halal.",
		"Vegan restoranın yanında bir meyhane.",
		"ハラールレストランの隣のバー。",
		"مقهى بجانب مطعم حلال")
}

func TestSummaryNeverGivesAlcoholFree(t *testing.T) {
	assertNoDiets(t, detectInSummary, "Bar with alcohol-free cocktails.", "Alcohol-free restaurant.")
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
