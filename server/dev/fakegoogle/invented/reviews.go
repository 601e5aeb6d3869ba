package invented

import (
	"fmt"
	"time"

	"sumac/dev/fakegoogle"
	"sumac/dev/fakegoogle/seeded"
)

// latestReviewTime is fixed, so that a place is the same in every run.
var latestReviewTime = time.Date(2026, time.December, 10, 19, 30, 0, 0, time.UTC)

var reviewAuthors = []string{
	"Aisha Rahman", "Ben Adler", "Camille Roux", "Daniel Okoye", "Elif Demir", "Farid Mansour",
	"Grace Whitfield", "Haruka Mori", "Inès Carvalho", "Jacob Stern", "Kenji Arai", "Layla Nasser",
	"Mateo Ibarra", "Nadia Petrova", "Oliver Hartley", "Priya Nair", "Rivka Landau", "Samuel Boateng",
	"Théo Marchand", "Valentina Russo", "Wei Lin", "Yusuf Kaplan", "Zoë Brennan", "Min-jun Seo",
}

// sentiment holds the sentences of one kind of review. Each list has at least five, so that the
// reviews of one place never repeat a sentence.
type sentiment struct {
	ratings []int
	// dishFormats take the name of a dish, and dietFormats the adjective of a diet.
	dishFormats []string
	dietFormats []string
}

var positive = sentiment{
	ratings: []int{4, 5, 5},
	dishFormats: []string{
		"Came for the %s and ended up ordering half the menu. Warm service and fair prices.",
		"Best %s I have had in years. The room is small, so book ahead at weekends.",
		"We found this place on our last night and wished we had come sooner. Do not skip the %s.",
		"My regular lunch spot. Quick, generous, and I never get tired of the %s.",
		"Brought the whole family and everyone left happy. The children fought over the %s.",
		"There was a short queue, but it moved fast. Worth it for the %s alone.",
		"Quiet enough to talk, and everything tasted freshly made. Our server was right about the %s.",
		"Third visit this month. I keep meaning to try something new and keep ordering the %s.",
	},
	dietFormats: []string{
		"The %s choices are clearly marked on the menu.",
		"Staff answered all my questions about what is %s without having to check.",
		"So nice to eat %s and have a real choice for once.",
		"I rang ahead to ask about %s food and they could not have been more helpful.",
		"Easily my favorite %s meal of the trip.",
	},
}

var critical = sentiment{
	ratings: []int{2, 3, 3},
	dishFormats: []string{
		"Enjoyed the %s, but we waited forty minutes and had to ask twice for water.",
		"Small portions for the price. I expected more from the %s after reading the reviews.",
		"Very loud on a Friday night, and the %s arrived lukewarm.",
		"Fine, but not memorable. They had run out of the %s by eight.",
		"Our booking was lost and we were seated by the door. The %s nearly made up for it.",
	},
	dietFormats: []string{
		"Our server was not sure what was %s, so ask before you order.",
		"Fewer %s choices than I had hoped for.",
		"The menu does not say what is %s, and I had to ask about everything.",
		"I got two different answers about whether the special was %s.",
		"The %s options have not changed in a year.",
	},
}

func (d *draft) addReviews() {
	authors, dishes := seeded.ShuffleItems(d.random, reviewAuthors), d.shuffleDishes()
	sentenceOffset := d.random.IntN(100)

	for index := range seeded.PickItem(d.random, []int{1, 2, 3, 4, 5, 5, 5, 5, 5, 5, 5, 5}) {
		tone := positive
		if d.drawPercent(int((5.1 - d.place.Rating) * 30)) {
			tone = critical
		}
		selectFormat := func(formats []string) string { return formats[(sentenceOffset+index)%len(formats)] }
		text := fmt.Sprintf(selectFormat(tone.dishFormats), dishes[index%len(dishes)])
		if len(d.diets) > 0 && d.drawPercent(50) {
			text += " " + fmt.Sprintf(selectFormat(tone.dietFormats), formatAdjective(seeded.PickItem(d.random, d.diets)))
		}
		d.place.Reviews = append(d.place.Reviews, fakegoogle.Review{
			Author:      authors[index],
			Rating:      seeded.PickItem(d.random, tone.ratings),
			Text:        text,
			PublishedAt: latestReviewTime.AddDate(0, 0, -d.random.IntN(500)),
		})
	}
}
