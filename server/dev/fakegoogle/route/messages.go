package route

// Google's manoeuvre names, which are also the keys of their messages.
const (
	depart          = "DEPART"
	straight        = "STRAIGHT"
	turnLeft        = "TURN_LEFT"
	turnRight       = "TURN_RIGHT"
	turnSlightLeft  = "TURN_SLIGHT_LEFT"
	turnSlightRight = "TURN_SLIGHT_RIGHT"
)

const (
	arrivalMessage     = "arrival"
	walkWarningMessage = "walk_warning"
)

var messagesByLanguage = map[string]map[string]string{
	"en": {
		depart:             "Head along %s",
		straight:           "Continue onto %s",
		turnLeft:           "Turn left onto %s",
		turnRight:          "Turn right onto %s",
		turnSlightLeft:     "Slight left onto %s",
		turnSlightRight:    "Slight right onto %s",
		arrivalMessage:     "Destination will be on the right",
		walkWarningMessage: "Walking directions are in beta. Use caution: this route may be missing sidewalks or pedestrian paths.",
	},
	"fr": {
		depart:             "Prendre %s",
		straight:           "Continuer sur %s",
		turnLeft:           "Tourner à gauche sur %s",
		turnRight:          "Tourner à droite sur %s",
		turnSlightLeft:     "Tourner légèrement à gauche sur %s",
		turnSlightRight:    "Tourner légèrement à droite sur %s",
		arrivalMessage:     "Votre destination se trouvera sur la droite",
		walkWarningMessage: "Les itinéraires à pied sont en version bêta. Soyez prudent : ce trajet peut ne pas comporter de trottoirs ni de voies piétonnes.",
	},
	"ja": {
		depart:             "%sを進む",
		straight:           "そのまま%sを進む",
		turnLeft:           "左折して%sに入る",
		turnRight:          "右折して%sに入る",
		turnSlightLeft:     "斜め左に曲がり%sに入る",
		turnSlightRight:    "斜め右に曲がり%sに入る",
		arrivalMessage:     "目的地は右側です",
		walkWarningMessage: "徒歩ルートはベータ版です。歩道や歩行者用通路がない場合がありますのでご注意ください。",
	},
	"tr": {
		depart:             "%s boyunca ilerleyin",
		straight:           "%s boyunca devam edin",
		turnLeft:           "%s yönünde sola dönün",
		turnRight:          "%s yönünde sağa dönün",
		turnSlightLeft:     "%s yönünde hafif sola dönün",
		turnSlightRight:    "%s yönünde hafif sağa dönün",
		arrivalMessage:     "Hedefiniz sağda olacak",
		walkWarningMessage: "Yaya yol tarifleri beta sürümündedir. Dikkatli olun: bu rotada kaldırım veya yaya yolu bulunmayabilir.",
	},
	"ar": {
		depart:             "اسلك %s",
		straight:           "تابع السير إلى %s",
		turnLeft:           "انعطف يسارًا إلى %s",
		turnRight:          "انعطف يمينًا إلى %s",
		turnSlightLeft:     "انعطف قليلًا إلى اليسار نحو %s",
		turnSlightRight:    "انعطف قليلًا إلى اليمين نحو %s",
		arrivalMessage:     "ستكون الوجهة على اليمين",
		walkWarningMessage: "اتجاهات المشي في مرحلة تجريبية. توخَّ الحذر: قد يخلو هذا المسار من الأرصفة أو ممرات المشاة.",
	},
}
