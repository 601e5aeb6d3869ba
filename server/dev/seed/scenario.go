package seed

// userCount is the greatest vote count of a scenario.
const userCount = 12

// scenario is the answers that put one tag in a state.
type scenario struct {
	confirmCount int
	rejectCount  int
	isWholeMenu  *bool
	ageInDays    int
	// stars are the ratings of the first voters.
	stars []int
}

// verifiedScenarios are used in turn, so that neighbouring tags show different counts and ages.
var verifiedScenarios = []scenario{
	{confirmCount: 12, ageInDays: 3, stars: []int{5, 5, 4, 5, 5, 5, 4, 5}},
	{confirmCount: 7, ageInDays: 9},
	{confirmCount: 5, ageInDays: 1, stars: []int{4, 5, 4}},
	{confirmCount: 8, rejectCount: 1, ageInDays: 5},
	{confirmCount: 6, ageInDays: 16, stars: []int{5, 3, 5, 4, 4}},
}

var (
	dedicated  = scenario{confirmCount: 3, isWholeMenu: new(true), ageInDays: 12, stars: []int{5, 4}}
	unverified = scenario{confirmCount: 2, ageInDays: 20}
	// almostVerified needs one more confirmation.
	almostVerified = scenario{confirmCount: 4, ageInDays: 20}
	mixed          = scenario{confirmCount: 2, rejectCount: 1, ageInDays: 45, stars: []int{3}}
	outdated       = scenario{confirmCount: 1, ageInDays: 450}
	disputed       = scenario{rejectCount: 3, ageInDays: 30}
	dinerOnly      = scenario{confirmCount: 1, ageInDays: 7, stars: []int{4}}
)
