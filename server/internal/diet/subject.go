package diet

import "slices"

// maxUnknownWordCount is how many unknown words may precede a term's noun: "vegan jackfruit tacos".
const maxUnknownWordCount = 2

// describesPlaceOrFood reports whether the term is attached to a noun known to mean the place or its
// food. An unknown noun gives false, so "vegan candles" needs no entry in a vocabulary.
func (m mention) describesPlaceOrFood() bool {
	if m.before.startsWith(roleProduct, roleUnrelated) || m.hasUnknownRelation() {
		return false
	}
	nouns := m.after.skipWhile(roleUnknown, roleModifier)
	if nouns.startsWith(nounRoles...) && len(m.after)-len(nouns) <= maxUnknownWordCount {
		return m.describesFollowingNoun(nouns)
	}
	return m.describesPrecedingNoun()
}

// hasUnknownRelation reports whether the term's noun phrase is the object of a word that is not known
// to mean offering. It is true for "ditched its vegan menu" and "modelled on a kosher deli", and false
// for "has a vegan menu".
func (m mention) hasUnknownRelation() bool {
	rest := m.before.skipWhile(roleUnknown, roleModifier)
	return rest.startsWith(roleDeterminer) && rest[1:].startsWith(roleUnknown, roleBoundary)
}

// describesProduct is true for the titles "Kosher Salt" and "Bière sans gluten".
func (m mention) describesProduct() bool {
	noun := m.after.getFirst()
	if len(m.after) == 0 {
		noun = m.before.getFirst()
	}
	return noun.hasRole(roleProduct) && !slices.Contains(businessKindProducts, noun.text)
}

// describesFollowingNoun accepts "vegan food", and refuses "vegan wines" and "vegan food market".
func (m mention) describesFollowingNoun(nouns tokenSequence) bool {
	rest := nouns.skipWhile(roleSubject, roleGeneric)
	if rest.startsWith(roleProduct, roleUnrelated) {
		return false
	}
	if nouns.startsWith(roleSubject) {
		return true
	}
	// A generic noun means whatever stands beside it: "a kosher selection of wines".
	return !rest.skipWhile(roleBoundary, roleDeterminer, roleDemonstrative).startsWith(roleProduct) &&
		!followsProduct(m.before)
}

// describesPrecedingNoun handles a term that follows its noun, or has none.
func (m mention) describesPrecedingNoun() bool {
	switch {
	case m.previous.hasRole(roleSubject):
		// "Restaurant halal convivial".
		return true
	case m.after.startsWith(roleUnknown, roleAllergen):
		// "The snacks are kosher olives".
		return false
	case m.before.startsWith(roleGeneric):
		// "Options véganes".
		return !followsProduct(m.before[1:])
	case m.before.startsWith(roleSubject):
		// "The menu is vegan", but not "the wine on the menu is vegan".
		return !m.before.takeUntil(joinerRoles...).containsRole(roleProduct)
	case m.after.startsWith(roleSentenceEnd, roleConnector, roleContrast):
		// "Fully halal", "options for vegans", "pizzas (some gluten-free)".
		noun := m.before.skipWhile(roleConnector, roleSeparator, roleConjunction, roleModifier)
		return noun.startsWith(roleSubject, roleGeneric, roleSentenceEnd) && !noun.containsRole(roleProduct)
	default:
		return false
	}
}

// followsProduct is true for the tokens before the options in "beers, including vegan options", and
// false for those in "beers and vegan options".
func followsProduct(before tokenSequence) bool {
	return before.skipUntil(roleSubject, roleProduct, roleConjunction).startsWith(roleProduct)
}
