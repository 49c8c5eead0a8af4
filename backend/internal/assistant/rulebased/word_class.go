package rulebased

// wordClass is a set of grammatical roles. The vocabulary files describe each role's section.
type wordClass uint64

const (
	determiner wordClass = 1 << iota
	auxiliary
	conjunction
	locative
	preposition
	otherFunctionWord
	negator
	negationBridge
	filler
	greeting
	selfIntroduction
	leadIn
	clauseOpener
	smallTalk
	affirmative
	correction
	symptom
	action
	motionVerb
	acronym
	abbreviation
	fieldLabel
	measure
	referenceLabel
	numberWord
	numberLabel
	ordinal
	nonPlace
	commonWord
	preamblePhrase
	requestVerb
	relativeLocative
	signOff
	workingWord
	contactWord

	roomNoun
	areaNoun
	numberedNoun
	fixtureNoun
	streetNoun
	fittingNoun
	siteNoun
	floorNoun
	dwellingNoun
	department
	placeModifier
	compassPoint
	placeConnector

	hazardNoun
	emergencyEquipment
	stoppedWord
	occupantPhrase
	gasWord
	gasSign
	waterWord
	overheadWord
	liveEquipment
	eventWord
	pastMarker
	ongoingMarker

	// preamble marks a preamblePhrase and the words that lead up to it.
	preamble
	// tradeWord marks the phrases of every category.
	tradeWord
	// tradeCompound marks those of several words, in which a place noun names no place: "exit sign".
	tradeCompound

	functionWord = determiner | auxiliary | conjunction | locative | preposition | otherFunctionWord | negator
	placeNoun    = roomNoun | areaNoun | numberedNoun | fixtureNoun | streetNoun
	problemWord  = symptom | action | negator
)

var classesBySection = map[string]wordClass{
	"determiner": determiner, "auxiliary": auxiliary, "conjunction": conjunction,
	"locative": locative, "preposition": preposition, "other function word": otherFunctionWord,
	"negator": negator, "negation bridge": negationBridge, "filler": filler, "lead-in": leadIn,
	"clause opener": clauseOpener, "small talk": smallTalk, "affirmative": affirmative,
	"correction": correction, "symptom": symptom, "action": action, "motion verb": motionVerb,
	"acronym": acronym, "abbreviation": abbreviation, "field label": fieldLabel, "measure": measure,
	"reference label": referenceLabel, "number word": numberWord, "number label": numberLabel,
	"ordinal": ordinal, "non-place": nonPlace, "greeting": greeting, "self-introduction": selfIntroduction,
	"common word": commonWord, "preamble phrase": preamblePhrase, "request verb": requestVerb,
	"relative locative": relativeLocative, "sign-off": signOff, "contact word": contactWord,
	"working word": workingWord,

	"room noun": roomNoun, "area noun": areaNoun, "numbered noun": numberedNoun,
	"fixture noun": fixtureNoun, "street noun": streetNoun, "place modifier": placeModifier,
	"place connector": placeConnector, "department": department, "compass point": compassPoint,
	"site noun": siteNoun, "floor noun": floorNoun, "dwelling noun": dwellingNoun, "fitting noun": fittingNoun,

	"hazard noun": hazardNoun, "gas word": gasWord, "gas sign": gasSign, "water word": waterWord,
	"overhead word": overheadWord, "live equipment": liveEquipment,
	"emergency equipment": emergencyEquipment, "stopped word": stoppedWord, "occupant phrase": occupantPhrase,
	"event word": eventWord, "past marker": pastMarker, "ongoing marker": ongoingMarker,
}
