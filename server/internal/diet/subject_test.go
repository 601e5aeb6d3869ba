package diet

import "testing"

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
		"Steakhouse where vegetarian diners go hungry.",
		"Steakhouse sharing a building with a vegan cafe.",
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

func TestSummaryStatesDietOfSpecialisedPlaceOrDish(t *testing.T) {
	assertDiets(t, detectInSummary, map[string][]Diet{
		"Certified kosher dairy cafe with pastas & fish.": {Kosher},
		"Vegan ice cream shop.":                           {Vegan},
		"Halal smokehouse for brisket & ribs.":            {Halal},
		"Pizzeria with gluten-free crusts available.":     {GlutenFree},
		"Burgers, including vegan and gluten-free ones.":  {Vegan, GlutenFree},
		"Halal Korean-style BBQ.":                         {Halal},
	})
}

func TestSummaryStatesDietOfWhatThePlaceIsOrOffers(t *testing.T) {
	assertDiets(t, detectInSummary, map[string][]Diet{
		"Serves gluten-free options.":                           {GlutenFree},
		"Offers kosher food":                                    {Kosher},
		"We are 100% vegan.":                                    {Vegan},
		"Has a separate gluten-free menu.":                      {GlutenFree},
		"Known for its halal fried chicken.":                    {Halal},
		"Sagar is a vegetarian restaurant.":                     {Vegetarian},
		"Falafel served in a simple kosher eatery.":             {Kosher},
		"Set in a former bank, this kosher steakhouse is busy.": {Kosher},
	})
}

func TestObjectOfAnotherRelationGivesNoSignal(t *testing.T) {
	assertNoDiets(t, detectInSummary,
		"Ditched its vegan menu for steak.",
		"Began as a kosher deli in 1920.",
		"Modeled on a kosher deli.",
		"Working on a gluten-free menu.",
		"Bar attached to a popular vegan restaurant.",
		"Diner housed in an old kosher bakery.",
		"Chicken raised on a vegetarian diet.",
		"A pork-filled take on halal cart platters.",
		"Guests may bring kosher food.")
}
