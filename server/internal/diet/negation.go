package diet

// isAffirmed reports whether the sentence asserts the term, now and of this place.
func (m mention) isAffirmed() bool {
	isImitation := m.after.skipWhile(roleSeparator, roleSubject).startsWith(roleImitation)
	return !m.isQuestion && !isImitation &&
		!m.hasLeadingNegation() && !m.hasTrailingNegation() && !m.describesOtherPlace()
}

// isDenied reports whether a negator stands right beside the term: "no longer halal". That is
// stronger than the mere doubt that makes isAffirmed false.
func (m mention) isDenied() bool {
	return m.before.startsWith(roleNegator) || m.isNegatedBy(m.after)
}

// hasLeadingNegation gives a negator the rest of its clause, since lists have any length.
func (m mention) hasLeadingNegation() bool {
	return m.before.takeUntil(roleContrast).containsRole(roleNegator, roleNegativePrefix, roleHedge)
}

func (m mention) hasTrailingNegation() bool {
	for index := range m.after {
		if m.isNegatedBy(m.after[index:]) {
			return true
		}
	}
	return false
}

// isNegatedBy reports whether tokens, which follow the term, start with a negator of it. One
// that has an object of its own does not: "halal grill with no alcohol".
func (m mention) isNegatedBy(tokens tokenSequence) bool {
	if !tokens.startsWith(roleNegator, roleNegativePrefix) {
		return tokens.startsWith(roleTrailingNegator)
	}
	object := tokens[1:].skipWhile(roleConnector).getFirst()
	if object.hasRole(roleTerm, roleInformalTerm, roleRelatedTerm) {
		// "Not for coeliacs" retracts "gluten-free", whereas "non-veg" only names other dishes.
		return object.diet == m.term.diet && tokens.startsWith(roleNegator)
	}
	return !object.hasRole(roleProduct, roleAllergen, roleUnrelated)
}

// describesOtherPlace is true for "next to a halal grill" and "near a cafe with halal food", and
// false for "near the station, with halal food".
func (m mention) describesOtherPlace() bool {
	clause := m.before.takeUntil(roleContrast, roleDemonstrative)
	if !clause.containsRole(roleOtherPlace) {
		return false
	}
	between := clause.takeUntil(roleOtherPlace)
	return !between.containsRole(roleConnector) || between.containsRole(nounRoles...)
}
