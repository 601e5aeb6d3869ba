package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/propertytest"
)

func buildPreferences(hour int, diets ...apigen.Diet) apigen.PreferencesChange {
	return apigen.PreferencesChange{PreferenceFields: apigen.PreferenceFields{
		Diets: append([]apigen.Diet{}, diets...), Units: apigen.UnitsKm, UpdatedAt: buildTime(hour),
	}}
}

func putPreferences(t *testing.T, client apitest.Client, change apigen.PreferencesChange) apigen.Preferences {
	t.Helper()
	response := client.Send(t, http.MethodPut, "/me/preferences", change)
	return apitest.DecodeJSON[apigen.Preferences](t, response, http.StatusOK)
}

func getPreferences(t *testing.T, client apitest.Client) apigen.Preferences {
	t.Helper()
	return apitest.GetJSON[apigen.Preferences](t, client, "/me/preferences")
}

// startWithGlutenFree returns a device whose account chose gluten-free at 10:00.
func startWithGlutenFree(t *testing.T) apitest.Client {
	t.Helper()
	phone := startSignedIn(t)
	putPreferences(t, phone, buildPreferences(10, apigen.DietGlutenFree))
	return phone
}

func TestNewAccountHasDefaultPreferencesAtTheEpoch(t *testing.T) {
	assert.JSONEq(t, `{"diets": [], "cuisineFilter": null, "units": "km",
		"updatedAt": "1970-01-01T00:00:00Z", "dietsUpdatedAt": "1970-01-01T00:00:00Z"}`,
		startSignedIn(t).Get(t, "/me/preferences").Body)
}

func TestLaterPreferencesReachAnotherDevice(t *testing.T) {
	phone := startWithGlutenFree(t)
	change := buildPreferences(11, apigen.DietHalal)
	change.CuisineFilter, change.Units = new(apigen.CuisineThai), apigen.UnitsMi

	putPreferences(t, phone, change)

	expected := apigen.Preferences{PreferenceFields: change.PreferenceFields, DietsUpdatedAt: buildTime(11)}
	assert.Equal(t, expected, getPreferences(t, signInAgain(t, phone)))
}

func TestEarlierPreferencesAreAnsweredWithTheStoredOnes(t *testing.T) {
	phone := startWithGlutenFree(t)
	expected := getPreferences(t, phone)
	change := buildPreferences(9, apigen.DietVegan)
	change.Units = apigen.UnitsMi

	assert.Equal(t, expected, putPreferences(t, phone, change))
}

func TestLaterChangeOfUnitsKeepsDietsSavedElsewhere(t *testing.T) {
	phone := startWithGlutenFree(t)
	change := buildPreferences(11)
	change.Units, change.DietsUpdatedAt = apigen.UnitsMi, new(time.Unix(0, 0).UTC())

	merged := putPreferences(t, phone, change)

	assert.Equal(t, []apigen.Diet{apigen.DietGlutenFree}, merged.Diets)
	assert.Equal(t, apigen.UnitsMi, merged.Units)
}

func TestDelayedChangeOfDietsSurvivesALaterChangeOfCuisine(t *testing.T) {
	phone := startWithGlutenFree(t)
	change := buildPreferences(12, apigen.DietGlutenFree)
	change.CuisineFilter, change.DietsUpdatedAt = new(apigen.CuisineThai), new(buildTime(10))
	putPreferences(t, phone, change)

	merged := putPreferences(t, phone, buildPreferences(11, apigen.DietDairyFree))

	assert.Equal(t, []apigen.Diet{apigen.DietDairyFree}, merged.Diets)
	assert.Equal(t, new(apigen.CuisineThai), merged.CuisineFilter)
}

func TestLaterChangeCanRemoveEveryDiet(t *testing.T) {
	phone := startWithGlutenFree(t)

	putPreferences(t, phone, buildPreferences(11))

	assert.Empty(t, getPreferences(t, phone).Diets)
}

func TestSimultaneousChangesKeepTheDietsOfBothOnce(t *testing.T) {
	merged := putPreferences(t, startWithGlutenFree(t), buildPreferences(10, apigen.DietHalal, apigen.DietHalal))

	assert.Equal(t, []apigen.Diet{apigen.DietHalal, apigen.DietGlutenFree}, merged.Diets)
}

func TestPreferencesConvergeInAnyOrder(t *testing.T) {
	server := apitest.StartServer(t, apitest.Options{})
	changeGenerator := rapid.Custom(func(t *rapid.T) apigen.PreferencesChange {
		hours := rapid.IntRange(1, 2)
		diets := rapid.SliceOfN(rapid.SampledFrom([]apigen.Diet{apigen.DietVegan, apigen.DietHalal}), 0, 2)
		change := buildPreferences(hours.Draw(t, "hour"), diets.Draw(t, "diets")...)
		change.DietsUpdatedAt = new(buildTime(hours.Draw(t, "dietsHour")))
		change.CuisineFilter = rapid.Ptr(rapid.Just(apigen.CuisineThai), true).Draw(t, "cuisine")
		change.Units = rapid.SampledFrom([]apigen.Units{apigen.UnitsKm, apigen.UnitsMi}).Draw(t, "units")
		return change
	})
	applyChanges := func(changes []apigen.PreferencesChange) apigen.Preferences {
		phone := server.SignIn(t, rand.Text())
		for _, change := range changes {
			putPreferences(t, phone, change)
		}
		return getPreferences(t, phone)
	}

	propertytest.CheckProperty(t, func(t *rapid.T) {
		changes := rapid.SliceOfN(changeGenerator, 2, 3).Draw(t, "changes")
		replayed := rapid.Permutation(append(changes, changes[0])).Draw(t, "replayed")

		require.Equal(t, applyChanges(changes), applyChanges(replayed))
	})
}
