package diet

import "testing"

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
		"The vegan menu is gone.",
		"Halal meat is off the menu.",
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
		"Kosher deli until late 2019.",
		"Once served halal food.",
		"Gave up serving kosher meat.",
		"Phased out gluten-free pizza.",
		"Vegan menu coming soon.",
		"Ask about gluten-free options.",
		"Gluten-free menu launching next month.",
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
