package invented

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"sumac/dev/fakegoogle/gazetteer"
	"sumac/dev/fakegoogle/seeded"
	"sumac/internal/textnorm"
)

// defaultPhonePattern uses a country code that is not assigned. Each # is a random digit.
const defaultPhonePattern = "+999 555 0###"

// phonePatternByCountry holds ranges that are reserved for fiction or, in Japan, Türkiye and the
// Emirates, that no subscriber can have because the local number starts with 0.
var phonePatternByCountry = map[string]string{
	"AE": "+971 4 000 ####",
	"AU": "+61 2 5550 ####",
	"CA": "+1 416-555-01##",
	"DE": "+49 30 23125###",
	"FR": "+33 1 99 00 ## ##",
	"GB": "+44 20 7946 0###",
	"JP": "+81 3-0000-####",
	"TR": "+90 212 000 ## ##",
	"US": "+1 212-555-01##",
}

var nonLetterPattern = regexp.MustCompile(`[^a-z]+`)

func (d *draft) addAddress() {
	city, district, locale := d.site.City, d.site.District, d.site.Locale
	replacer := strings.NewReplacer(
		"{number}", strconv.Itoa(1+d.random.IntN(140)),
		"{block}", fmt.Sprintf("%d-%d-%d", 1+d.random.IntN(4), 1+d.random.IntN(18), 1+d.random.IntN(20)),
		"{street}", seeded.PickItem(d.random, locale.Streets),
		"{district}", district.Name,
		"{postcode}", district.Postcode,
		"{city}", city.Name,
		"{state}", city.State,
	)
	streetAddress := replacer.Replace(locale.StreetAddress)
	cityAddress := strings.TrimSpace(replacer.Replace(locale.CityAddress))

	d.place.Address = streetAddress + ", " + cityAddress + ", " + gazetteer.FormatCountry(city.CountryCode, "en")
	d.place.ShortAddress = streetAddress + ", " + city.Name
	d.place.Sublocality, d.place.Locality, d.place.CountryCode = district.Name, city.Name, city.CountryCode
}

func (d *draft) addContacts() {
	if d.drawPercent(92) {
		d.place.Phone = strings.Map(func(char rune) rune {
			if char == '#' {
				return '0' + d.random.Int32N(10)
			}
			return char
		}, cmp.Or(phonePatternByCountry[d.site.City.CountryCode], defaultPhonePattern))
	}
	if d.drawPercent(80) {
		d.place.Website = "https://" + nonLetterPattern.ReplaceAllString(textnorm.Fold(d.place.Name), "") + ".example/"
	}
}
