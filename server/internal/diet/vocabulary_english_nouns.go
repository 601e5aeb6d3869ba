package diet

// businessKindProducts are the products that, in a title, name a kind of cafe: "Vegan Coffee".
var businessKindProducts = []string{"coffee", "tea", "juice"}

const (
	englishSubjects = `restaurant, cafe, eatery, bistro, brasserie, diner, deli, delicatessen, bakery,
		bakeshop, kitchen, canteen, cafeteria, grill, steakhouse, pizzeria, taqueria, trattoria, pub,
		gastropub, bar, coffee shop, coffee house, coffeehouse, coffee bar, juice bar, tea room, tearoom,
		teahouse, sandwich shop, kebab shop, chicken shop, bagel shop, cake shop, chip shop, takeaway,
		takeout, spot, place, hangout, haunt, institution, parlor, parlour, shack, lounge, joint, outpost,
		venue, establishment, chain, counter, stall, stand, truck, cart, food(s), fare, cuisine(s),
		cooking, dining, menu(s), dish(es), meal(s), eats, grub, bites, plate(s), platter(s), mains,
		entree(s), classics, staples, standards, specialties, specialities, specials, takes on, twists on,
		spins on, favorites, favourites, recipes, buffet(s), breakfast(s), brunch(es), lunch(es),
		dinner(s), snack(s), meat(s), chicken, beef, salt beef, lamb, steak(s), wings, bbq, barbecue,
		burger(s), hot dog(s), pizza(s), pasta(s), sandwich(es), wrap(s), salad(s), soup(s), bowl(s),
		curry, curries, thali(s), dosa(s), biryani(s), kebab(s), shawarma, gyro(s), falafel, meze, mezze,
		tapas, taco(s), burrito(s), sushi, ramen, noodle(s), dumpling(s), dim sum, fish and chips,
		fish & chips, pie(s), roast(s), bread(s), bagel(s), baked goods, bakes, pastry, pastries, cake(s),
		cupcake(s), cookie(s), donut(s), doughnut(s), crepe(s), pancake(s), waffle(s), dessert(s), sweets,
		treats, ice cream(s), gelato, diet(s), tavern, taverna, cantina, izakaya, smokehouse, chophouse,
		rotisserie, creamery, gelateria, luncheonette, dhaba, dairy restaurant, dairy cafe, dairy eatery,
		bake shop, pastry shop, donut shop, doughnut shop, dessert shop, ice cream shop, gelato shop,
		pizza shop, pie shop, burger shop, taco shop, falafel shop, ramen shop, noodle shop, baking,
		goodies, sides, starters, appetizers, stew(s), hot pot, skewers, grills, brisket,
		ribs, cheesesteak(s), rolls, arepa(s), empanada(s), pho, banh mi, crust(s), batter, muffin(s),
		scone(s), brownie(s), sorbet(s)`

	englishGenerics = `option(s), choice(s), offerings, item(s), selection(s), version(s),
		alternative(s), variety, varieties, flavor(s), flavour(s), picks, ones`

	englishProducts = `salt(s|ed), pickle(s), dill(s), gherkin(s), wine(s), beer(s), ale(s), lager(s),
		cider(s), brew(s), cocktail(s), mocktail(s), spirits, liquor, booze, vodka, sake, drink(s),
		beverage(s), soda(s), coffee(s), latte(s), tea(s), juice(s), smoothie(s), shake(s), milk(s),
		cheese(s), butter, mayo, sauce(s), dressing(s), condiment(s), topping(s), oil(s), flour(s),
		gelatin(e), pork, msg, nuts, eggs, animal products, onion(s), garlic`

	englishUnrelatedNouns = `butcher(s|y), grocer(s|y|ies), market(s), supermarket(s), store(s),
		shop(s), supplier(s), restaurants, cafes, eateries, bakeries, delis, takeaways, chef(s), owner(s),
		staff, class(es), workshop(s), book(s), cookbook(s), festival(s), leather, cosmetics, dog, pet,
		reservation(s), booking(s), seating, seats, cash, cards, corkage, building, entrance, district,
		quarter, wifi, wi-fi, parking, dress code, table service, fuss, pretension`
)
