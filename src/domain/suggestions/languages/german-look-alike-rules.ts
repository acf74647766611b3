import type { Language } from "./language";

/** The German words that show a number, day or month to be no date or time. */
export const GERMAN_LOOK_ALIKE_RULES: Language["phraseRules"] = {
  numberLabel: `kapitel | kap | seite | seiten | s | aufgabe | aufgaben | übung | übungen
    | abschnitt | lektion | folie | folien | raum | zimmer | gleis | nr | nummer | größe | klasse
    | band | folge | staffel | § | paragraph | absatz | artikel | punkt | note | kw | tabelle
    | abbildung | abb | ziffer | anhang | teil | ausgabe | aktenzeichen`,
  quantityUnit: `prozent | stück | gramm | meter | zoll | personen | leute | grad | seiten | pfund
    | tasse | cent | punkte | sterne`,
  pairLabel: `maßstab | verhältnis | seitenverhältnis | format | endstand | spielstand | römer
    | korinther | mose`,
  pairUnit: "takt | erreicht | gewonnen | verloren | sieg | niederlage",
  falsePair: [
    // A German date has dots.
    "{commonFraction} &{undatedNoun}",
    "(matthäus | markus | lukas | johannes) {numberPair} &(auswendig | lesen | vorlesen | nachlesen)",
  ],
  determiner: "ein | eine | einen | einem | einer | mein | meine | seine | ihre",
  streetWord: "straße | str",
  honorific: "herr | herrn | frau",
  namePrefix: `herr | herrn | frau | (familie | firma | onkel | tante) | straße des | platz des
    | (bild | welt) am`,
  workNoun: "staffel | hörbuch",
  eraNoun: "welt | stadt | jugend | gesellschaft | technik | mobilität",
  ratioCue: "verdünnen | verdünnt | mischen | anmischen",
  aspectCue: "zuschneiden | skalieren | bildschirm | exportieren",
  amountCue: "erhöhen | senken | kürzen | reduzieren | dosis",
  anniversaryCue: "geschenk | gratulieren | glückwunsch | glückwunschkarte",
  pastEventCue: "bedanken | danken",
  ambiguousPhrase: {
    "um {number} &{amountCue}": { cue: "amountCue" },
    "zum {dayNumber}": { cue: "anniversaryCue" },
  },
  recordNoun: "protokoll | notizen | fotos | mail | nachricht | reste",
  pastPhrase: `[von] (gestern | vorgestern) [{dayPart}] [{clockTime}]
    | [am] {singleDay} (gekauft | bestellt | besprochen | bekommen) (habe | haben | hat)
    | seit [dem] {singleDay} | [am] {weekday} [los] (war | passiert ist)
    | ({last} | vergangenen | vergangene | vorigen | vorige | letztes) ({weekday} | woche
    | {weekend}) [{clockTime}]
    | vom [{anyWeekday} [,]] ({calendarDate} | {looseDate} | {weekday}) !{rangeTo}
    | vor ({dateSpan} | {timeSpan})`,
  falsePhrase: `(guten | gute | schönen | einen | den [ganzen]) {dayPart} | ein {month}
    | heute (show | journal) | (zu | zum) mittag | !{start} so &{end} | für so
    | an einem {weekday} | {habitualDay} (geöffnet | geschlossen | offen)
    | zum {dayNumber} (geburtstag | hochzeitstag | jahrestag | jubiläum | dienstjubiläum
    | firmenjubiläum | mal)`,
  falseName: [
    "fr &({capitalized} (anrufen | zurückrufen | schreiben | antworten | fragen | wegen))", // Fr. Müller
    "({weekday} | {relativeDay} | {urgent}) {hyphenated} !({anyWeekday} | {dayPart}) {word}", // Morgen-Routine
    "(jan | mai | august) {count 1-31} &{capitalized} &{undatedNoun}", // Jan 3 Fotos schicken
  ],
};
