import { GERMAN_LOOK_ALIKE_RULES } from "./german-look-alike-rules";
import type { Language } from "./language";
import type { DayPart, Fields } from "../grammar/fields";

const WEEKDAYS =
  "sonntag, montag|mo, dienstag|di, mittwoch|mi, donnerstag, freitag, samstag|sonnabend|sa";
const DAY_PART_SUFFIXES: Record<DayPart, string[]> = {
  morning: ["morgen", "morgens", "früh", "frühmorgens", "vormittag", "vormittags"],
  afternoon: ["mittag", "mittags", "nachmittag", "nachmittags"],
  evening: ["abend", "abends", "spätabends"],
  night: ["nacht", "nachts"],
};

/** German writes a weekday and a part of the day as one word: "Freitagabend". */
function listCompoundDays(): [string, Fields][] {
  return WEEKDAYS.split(", ").flatMap((names, weekday) =>
    Object.entries(DAY_PART_SUFFIXES).map(([dayPart, suffixes]): [string, Fields] => [
      names
        .split("|")
        .filter((name) => name.length > 2)
        .flatMap((name) => suffixes.map((suffix) => name + suffix))
        .join(" | "),
      { weekday, dayPart: dayPart as DayPart },
    ]),
  );
}

export const GERMAN: Language = {
  code: "de",
  months: `januar|jan|jänner, februar|feb|febr, märz|mär|mrz, april|apr, mai, juni|jun, juli|jul,
    august|aug, september|sep|sept, oktober|okt, november|nov, dezember|dez`,
  weekdays: WEEKDAYS,
  shortWeekdays: "so, mo, di, mi, do, fr, sa",
  habitualWeekdays: "sonntags, montags, dienstags, mittwochs, donnerstags, freitags, samstags",
  relativeDays: "heute morgen übermorgen",
  joinableWords: "am um bis",
  abbreviations: "nr tg ca bzw ggf evtl inkl zzgl usw str std hr fam kap bzgl wg spät med dipl",
  numbers: {
    cardinals: `null, eins|ein, zwei|zwo, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf,
      zwölf, dreizehn, vierzehn, fünfzehn, sechzehn, siebzehn, achtzehn, neunzehn`,
    tens: "zwanzig, dreißig, vierzig, fünfzig, sechzig, siebzig, achtzig, neunzig",
    joinTensAndUnit: (tens, unit) => [`${unit}und${tens}`],
    ordinalStems: `erst, zweit, dritt, viert, fünft, sechst, siebt, acht, neunt, zehnt, elft, zwölft,
      dreizehnt, vierzehnt, fünfzehnt, sechzehnt, siebzehnt, achtzehnt, neunzehnt, zwanzigst,
      einundzwanzigst, zweiundzwanzigst, dreiundzwanzigst, vierundzwanzigst, fünfundzwanzigst,
      sechsundzwanzigst, siebenundzwanzigst, achtundzwanzigst, neunundzwanzigst, dreißigst,
      einunddreißigst`,
    ordinalEndings: ["e", "en", "er", "em", "es"],
    suffixes: "te ten ter ste sten",
  },
  lastAfternoonHour: 5,
  capitalizesNouns: true,
  isVerbLast: true,
  infinitiveEndings: ["en", "ern", "eln"],
  phraseRules: {
    the: "der | den | dem | die | des",
    of: "des | der | im | von | vom",
    and: "und",
    in: "im | innerhalb [von | der nächsten] | binnen",
    this: "diese | diesen | dieser | dieses | diesem",
    linkWord: `um | am | im | mit | bei | beim | zum | zur | zu | und | oder | für | nach | ins
      | auf | an | bis | ab | gegen | noch | mal | bitte | wegen | {the} | das | ist | sein | muss
      | nein | äh`,
    today: "heute | heut | heutigen tag | am ende des tages | [genau] jetzt &{end}",
    tomorrow: "morgen | (morgigen | nächsten | folgenden) tag",
    dayAfterTomorrow: "übermorgen",
    dayWithPart: { ...Object.fromEntries(listCompoundDays()), "heute {dayPart}": { dayOffset: 0 } },
    dateLeadIn: "am | an | ab [dem] | zum",
    deadlineLeadIn: `[spätestens | fällig] bis [spätestens] [zum | zur | einschließlich]
      | spätestens | fällig | vor | frist`,
    attributeLeadIn: "für | von",
    dayUnit: "tag | tage | tagen | tages | tg",
    weekUnit: "woche | wochen",
    monthUnit: "monat | monate | monaten | monats",
    yearUnit: "jahr | jahre | jahren | jahres",
    weekend: "[das] wochenende",
    calendarDate: "{ordinal day 1-31} {ordinal month 1-12} [{year}]",
    next: `[in der] (nächste | nächsten | nächster | nächstes | kommende | kommenden
      | kommender | kommendes)`,
    last: "letzte | letzten | letzter | letztem",
    endOf: "ende",
    startOf: "anfang",
    middleOf: "mitte",
    later: "später | ab jetzt",
    after: "nach | ab",
    before: "vor | vorher | früher",
    count: { "eine | einer | einem | einen": { count: 1 }, "ein paar": { count: 2 } },
    dayOfMonth: `(am | zum | bis [zum] | den) ({day 1-31} ~ . | {ordinal day 1-31}) &({phraseEnd}
      | !{capitalized} {word}) | (am | zum | bis [zum] | den) {day 13-31} ~ .
      | &({digits} ~ . ~ {digits} ~ . !(~ {digits})) {looseDate}
      | (am | zum | bis [zum] | den | {anyWeekday} [,]) &({digits} ~ . {digits}) {looseDate}`,
    dateIdiom: {
      "(übernächste | übernächsten | übernächster) (woche | {weekday})": { weekOffset: 2 },
      "{weekday} [in der] (übernächste | übernächsten | übernächster) woche": { weekOffset: 2 },
      "{weekday} nach dem nächsten | {weekday} in acht tagen": { count: 1, unitDays: 7 },
      "nach {dateSpan} &{boundary}": {},
      monatsende: { monthOffset: 0, nth: -1 },
      heiligabend: { month: 12, day: 24 },
      silvester: { month: 12, day: 31 },
    },
    at: "um | gegen | so (gegen | um)",
    timeLeadIn: "ab | bis | von | nach | vor | für",
    about: "ca | circa | zirka | etwa | ungefähr | so | rund | punkt | mindestens | gut | knapp",
    clockWord: "uhr",
    notMeridiem: "!~ am ({capitalized} | {weekday} | {number} | {dayPart} | {next})",
    notHour: "ein",
    clockTime: "{expectedClock} &(!{capitalized} {word})",
    digitalClock: "ein uhr [{spokenMinute}]",
    noon: "mittag !(essen | machen | kochen) | 12 uhr mittags",
    midnight: "mitternacht | mitternachts",
    clockIdiom: {
      "halb {hour 1-12}": { minutesBefore: 30 },
      "[ein] viertel nach {clockBase}": { minutesAfter: 15 },
      "(viertel vor | dreiviertel | drei viertel) {clockBase}": { minutesBefore: 15 },
      "viertel {hour 1-12}": { minutesBefore: 45 },
      "{minutesAfter 1-29} [{minuteUnit}] nach {clockBase}": {},
      "{minutesBefore 1-29} [{minuteUnit}] vor {clockBase}": {},
      "{minutesAfter 1-14} nach halb {hour 1-12}": { minutesBefore: 30 },
      "{minutesBefore 1-14} vor halb {hour 1-12}": { minutesAfter: -30 },
    },
    clearTime:
      "&(halb | viertel (nach | vor) | {number} (nach | vor)) {clockIdiom} !{quantityUnit} !{month} !(~ .)",
    morning: "morgen | früh | vormittag",
    afternoon: "nachmittag",
    evening: "abend",
    night: "nacht",
    dayPartLeadIn: "am [frühen | späten] | in der",
    dayPartPhrase: {
      "morgens | früh | frühmorgens | vormittags | in der frühe": { dayPart: "morning" },
      "mittags | nachmittags": { dayPart: "afternoon" },
      "abends | spätabends": { dayPart: "evening" },
      nachts: { dayPart: "night" },
    },
    morningActivity: "frühstück | aufstehen | wecker | wecken",
    eveningActivity: "abendessen | kino | konzert | feier | elternabend",
    rangeFrom: "von | vom | zwischen | ab",
    rangeTo: "bis [zum] | auf | (aber | und) vor",
    until: "bis | [und] (endet | ende) [:] [um]",
    for: "für | dauer [:] | dauert",
    hourUnit: "stunde | stunden | std | stündchen",
    minuteUnit: "minuten",
    fraction: {
      "[eine | einer | ne] (halbe | halben | halbes)": { quarters: 2 },
      "[eine | einer] viertel": { quarters: 1 },
      "[eine | einer] (dreiviertel | drei viertel)": { quarters: 3 },
    },
    hours: {
      "eine | einer | ne": { hours: 1 },
      "anderthalb | eineinhalb": { tenths: 15 },
      zweieinhalb: { tenths: 25 },
      dreieinhalb: { tenths: 35 },
      viereinhalb: { tenths: 45 },
      fünfeinhalb: { tenths: 55 },
      sechseinhalb: { tenths: 65 },
      siebeneinhalb: { tenths: 75 },
      "{hours 1-9} einhalb": { tenths: 5 },
    },
    durationIdiom: {
      "[eine | einer | ne] viertelstunde": { quarters: 1 },
      "[eine | einer | ne] dreiviertelstunde": { quarters: 3 },
      "(eine | einer) minute": { minutes: 1 },
      "{minutes 5-999} (minütig | minütige | minütiger | minütiges | minütigen)": {},
      "{hours 1-24} (stündig | stündige | stündiger | stündiges | stündigen)": {},
      "einstündige | einstündiger | einstündiges | einstündigen": { hours: 1 },
      "zweistündige | zweistündiger | zweistündiges | zweistündigen": { hours: 2 },
      "ein paar stunden": { hours: 2 },
      "ein paar minuten": { minutes: 2 },
    },
    duration: "[{for}] [{about}] {timeSpan} lang",
    every: "jede | jeden | jedes | jeder | alle",
    habitualDay: "[immer] {habitualWeekday}",
    recurrenceIdiom: {
      "jeden (werktag | wochentag | arbeitstag) | werktags | wochentags | an werktagen": {
        frequency: "weekdays",
      },
      "(jeden [tag] | jede woche | täglich | immer) [,] [von] (montag | mo) {rangeTo} (freitag | fr)":
        { frequency: "weekdays" },
      "[immer] [von] montags {rangeTo} freitags": { frequency: "weekdays" },
      "jeden {day 1-31} ~ . &{end}": { frequency: "monthly" },
      "einmal (pro | im | am | die | in der) {period}": {},
      täglich: { frequency: "daily" },
      wöchentlich: { frequency: "weekly" },
      zweiwöchentlich: { frequency: "weekly", interval: 2 },
      monatlich: { frequency: "monthly" },
      vierteljährlich: { frequency: "monthly", interval: 3 },
      jährlich: { frequency: "yearly" },
    },
    startMonthLeadIn: "(ab [dem] | beginnend (im | ab)) [monat]",
    urgent: `[(es | das) ist | ist] [sehr | ganz] (dringend | eilig | wichtig) | dringende
      | dringender | dringendes | dringenden | [es] eilt | sofort | umgehend | unverzüglich
      | schnellstens | schnellstmöglich | baldmöglichst | so (schnell | bald) wie möglich
      | (hohe | höchste) (priorität | prio)`,
    negation: "nicht | nichts | kein | keine",
    dateNegation: "nicht | statt | außer",
    negationFiller: "so | sehr | ganz | mehr | besonders | wirklich | allzu",
    ...GERMAN_LOOK_ALIKE_RULES,
    correction: `[ach] nein [warte | doch] | nee | äh | ich meine | quatsch | sondern
      | [doch] lieber | besser | verschoben auf`,
    moveVerb: "verschieben | verschoben | verlegen | verlegt | umbuchen",
  },
  documentRules: {
    referenceLabel: `rechnungsdatum | belegdatum | bestelldatum | lieferdatum | leistungsdatum
      | ausstellungsdatum | geburtsdatum | kaufdatum | druckdatum | ablesedatum | buchungsdatum
      | geboren | geb | stand | ausgestellt | gedruckt | erstellt | veröffentlicht | aktualisiert
      | eingegangen | zeitraum | abrechnungszeitraum | leistungszeitraum | versicherungszeitraum
      | vertragsbeginn | versicherungsbeginn | laufzeit | gültig ab | gegründet`,
    deadlineCue: `bis | spätestens | fällig | fälligkeit | frist | zahlbar | zahlungsziel | abgabe
      | anmeldeschluss | einsendeschluss | abgabetermin | fälligkeitsdatum | endet | läuft
      | innerhalb`,
    openingHoursCue: `öffnungszeiten | sprechzeiten | sprechstunde | sprechstunden | bürozeiten
      | geschäftszeiten | servicezeiten | geöffnet | geschlossen | erreichbar | erreichen
      | sekretariat`,
    pastTense: `war | waren | wurde | wurden | hatte | hatten | fand | fanden | kam | kamen | dank
      | danke | danken | seit | erhalten | eingegangen | gefunden | teilgenommen | stattgefunden
      | gewonnen`,
    noActionCue: `nichts [weiter] (zu tun | tun | unternehmen | veranlassen)
      | (für ihre | zu ihren) unterlagen | in kraft | nächste (rechnung | abrechnung) | zutaten
      | (gilt | gelten) ab | (erhöht | ändert | ändern) sich
      | (dankend | bereits) (erhalten | bezahlt)`,
    receiptCue: "kassenbon | kassenzettel | rückgeld | für ihren einkauf",
    greeting: "(liebe | lieber | liebes) &{capitalized} | sehr (geehrte | geehrter) | guten tag",
    closing: `[mit] (freundlichen | herzlichen | besten | sportlichen) grüßen
      | (viele | herzliche | freundliche | liebe | beste) grüße | für ihren (einkauf | besuch)`,
    actionHeading: `aufgaben | aufgabenliste | zu erledigen | erledigen | erledigungen | checkliste
      | einkaufsliste | packliste | nächste schritte | maßnahmen | offene punkte | hausaufgaben
      | nicht vergessen | besorgungen`,
    fieldLabel: `datum | uhrzeit | zeit | wann | wer | was | wo | ort | aufgabe | frist | fällig
      | beginn | zuständig | offen | verantwortlich | betreff | uhr | termin | spätestens
      | veranstaltung | thema`,
    paymentWord: `zahlbar | zahlung | zahlen | betrag | rechnung | rechnungsbetrag | gesamtbetrag
      | überweisen | zahlungsziel | nachzahlung | summe | beitrag | fälligkeit | ohne abzug`,
    eventWord: `termin | termine | besprechung | sitzung | treffen | untersuchung | prüfung
      | ausflug | elternabend | einladung | feier | versammlung | wartung | ablesung | lieferung
      | geburtstag`,
    pronoun: "er | es | dieser | diese | dies | dieses | ihn",
    actionVerb: `anrufen | kaufen | einkaufen | besorgen | holen | abholen | bringen | wegbringen
      | zurückbringen | bezahlen | zahlen | überweisen | schreiben | schicken | senden | abschicken
      | abgeben | zurückgeben | einreichen | buchen | bestellen | reservieren | kündigen
      | verlängern | beantragen | anmelden | putzen | waschen | aufräumen | gießen | mähen | füttern
      | kochen | backen | packen | reparieren | wechseln | tanken | machen | ausmachen | vereinbaren
      | erledigen | lesen | lernen | üben | prüfen | vorbereiten | rausstellen | rausbringen | gehen
      | fahren | fragen | unterschreiben | ausfüllen | drucken | erstellen | organisieren | klären
      | einholen | ruf | kauf | hol | bring`,
    clearVerb: "ruf | kauf | hol",
    assignment: "(: | -) {word} | kümmert sich | übernimmt",
    subordinator: "dass | ob | weil | wenn",
    taskOpener: `[bitte] (erinnere | erinner) mich [daran | an]
      | (ich | wir) (muss | müssen | sollte | sollten | will | möchte) [noch | auch]
      | (muss | müssen | sollte) (ich | wir) [noch | auch] | [ich darf] nicht vergessen
      | (denk | denken sie) [bitte] (daran | dran | an) | bitte | wir bitten (sie | euch)
      | (ich habe | habe ich | hab ich | ich brauche | wir brauchen | brauchen wir) [noch]`,
    filler: "äh | ähm | also | ach | ja | so | okay | und | dann | noch | zuerst | erstens | erst",
    taskSeparator: `[und] (dann | danach | außerdem | anschließend | zuletzt | zum schluss)
      | und (auch | noch | irgendwann) | ach (ja | und) | [und] (zweitens | drittens | noch (was | etwas))`,
    functionWord: `der | die | das | den | dem | des | ein | eine | einen | einem | und | oder | am
      | um | im | zum | zur | bis | für | von | vom | mit | auf | an | zu | ist | sind | wird | ihre
      | ihren | ihrem | bei | spätestens | ich | wir`,
    request: `bitte (bringen | geben | senden | schicken | füllen | unterschreiben) sie
      | (bringen | geben | senden | schicken | füllen | unterschreiben) sie [uns] bitte`,
    copula: "ist | sind",
    schedulingVerb: "findet | finden | statt | stattfinden | geplant | vorgesehen",
  },
};
