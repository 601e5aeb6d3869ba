package diet

// role is the function that a word or phrase has in a sentence.
type role int

const (
	roleUnknown role = iota

	// Terms that refer to a diet.
	roleTerm         // States a diet: "gluten-free".
	roleInformalTerm // States a diet in a title only: "veggie".
	roleRelatedTerm  // Mentions a diet without stating it: "coeliac".
	roleAllergen     // Shares a later "-free": the first word of "gluten- and dairy-free".

	// Nouns that a term can describe.
	roleSubject   // The place or its food: "cafe", "burgers".
	roleGeneric   // Food, unless the context names a product: "options".
	roleProduct   // A drink or an ingredient: "wine", "salt".
	roleUnrelated // Another business, a person or an amenity: "butcher", "chef".

	// Words that give a sentence its structure.
	roleModifier      // Can stand between a term and its noun: "certified", "Indian", "is".
	roleConjunction   // Joins list items: "and".
	roleSeparator     // Punctuation inside a sentence.
	roleConnector     // Links a place to what it offers: "with", "serving".
	roleDeterminer    // Starts a noun phrase: "a", "its".
	roleDemonstrative // Starts a noun phrase about the place itself: "this".
	roleBoundary      // Any other word that ends a noun phrase: "of", "in a".
	roleContrast      // Ends the scope of an earlier negation: "but".
	roleSentenceEnd
	roleQuestionEnd

	// Words that cancel a term.
	roleNegator         // Cancels terms on both sides: "not", "formerly".
	roleNegativePrefix  // The same, but leaves other uses of the term valid: "non".
	roleTrailingNegator // Cancels earlier terms: "değil", "非対応".
	roleHedge           // Cancels later terms: "was", "almost".
	roleOtherPlace      // Introduces another place: "next to".
	roleImitation       // Cancels the term just before it: "style".
)

// vocabulary holds the comma-separated phrases of one language. "dish(es)" also matches with each
// suffix in the parentheses, and "yemek*" matches every word that starts with the stem. The longest
// phrase wins, so listing "no frills" under roleUnknown keeps its "no" from being a negator.
type vocabulary struct {
	terms map[role]map[Diet]string
	words map[role]string
}

var vocabularies = []vocabulary{english, french, turkish, japanese, arabic}

// symbolRoles lists the symbols that are not roleSeparator.
var symbolRoles = map[string]role{
	".": roleSentenceEnd, "!": roleSentenceEnd, "。": roleSentenceEnd,
	"?": roleQuestionEnd, "؟": roleQuestionEnd,
	"&": roleConjunction, "+": roleConjunction, "/": roleConjunction, "・": roleConjunction,
	"%": roleModifier,
	")": roleConnector,
	"×": roleNegator, "✗": roleNegator, "❌": roleNegator, "🚫": roleNegator,
}
