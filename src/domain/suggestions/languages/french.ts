import { FRENCH_LOOK_ALIKE_RULES } from "./french-look-alike-rules";
import type { Language } from "./language";

export const FRENCH: Language = {
  code: "fr",
  months: `janvier|janv|jan, février|févr|fév, mars, avril|avr, mai, juin, juillet|juil|juill|jui,
    août|aou, septembre|sept, octobre|oct, novembre|nov, décembre|déc`,
  weekdays: "dimanche, lundi|lun, mardi, mercredi, jeudi, vendredi|ven, samedi",
  shortWeekdays: "dim, lun, mar, mer, jeu, ven, sam",
  habitualWeekdays: "dimanches, lundis, mardis, mercredis, jeudis, vendredis, samedis",
  relativeDays: "demain",
  joinableWords: "le à",
  abbreviations: "mme mlle av bd env tél réf chap ex",
  numbers: {
    cardinals: `zéro, un|une, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze,
      treize, quatorze, quinze, seize, dix sept, dix huit, dix neuf`,
    tens: "vingt, trente, quarante, cinquante, soixante, soixante dix, quatre vingt, quatre vingt dix",
    joinTensAndUnit: (tens, unit) => [
      unit.startsWith("un") ? `${tens} et ${unit}` : `${tens} ${unit}`,
    ],
    ordinalStems: "premier|première, deuxième|seconde, troisième, quatrième, cinquième",
    ordinalEndings: [""],
    suffixes: "er ère re e ème eme ieme °",
  },
  lastAfternoonHour: 5,
  capitalizesNouns: false,
  isVerbLast: false,
  infinitiveEndings: ["er", "ir", "dre", "ttre", "ire"],
  phraseRules: {
    the: "le | la | l",
    of: "de | du | d",
    and: "et",
    in: "dans | d'ici | sous",
    this: "ce | cette | cet",
    linkWord: `à | au | avec | chez | pour | vers | et | ou | entre | dès | avant | après | non
      | euh | c'est | il | je`,
    today: `aujourd'hui | aujourdhui | auj | ajd | ce jour | dans la journée
      | (maintenant | en ce moment) &{end}`,
    tomorrow: "demain | dem | dmn | 2 ~ main | lendemain | (jour | journée) (suivant | d'après)",
    dayAfterTomorrow: "après-demain | surlendemain",
    dayWithPart: { "{this} {dayPart} | ce &midi": { dayOffset: 0 } },
    dateLeadIn: "dès | à partir {of}",
    deadlineLeadIn: "avant | pour | d'ici [à | au] | au plus tard | jusqu'à | jusqu'au",
    attributeLeadIn: "de | du | d",
    dayUnit: "jour | jours | journée",
    weekUnit: "semaine | semaines",
    monthUnit: "mois",
    yearUnit: "an | ans | année | années",
    weekend: "week-end | week-ends",
    next: "prochain | prochaine | suivant | suivante | d'après | qui vient",
    last: "dernier | dernière",
    nth: { premiers: { nth: 1 }, derniers: { nth: -1 } },
    endOf: "[à la | en] fin [{of}]",
    startOf: "[au | en] début [{of}]",
    middleOf: "[à la] mi",
    later: "plus tard | après &{end}",
    century: "deux mille",
    after: "après | à partir {of}",
    before: "avant",
    count: { quelques: { count: 3 } },
    dayOfMonth: `le ({day 1-31} | &{digits} {ordinal day 1-1} | premier) &({numberEnd} | {rangeFrom} {number})
      | {weekday} {day 1-31} &({numberEnd} | {rangeFrom} {number}) | le {looseDate} &{numberEnd}`,
    // Text recognition misreads the raised letters of "1er".
    dateShape: `(1 | {ordinal day 1-1}) (~ (% | " | ” | * | ' | ’ | ™) [~ (' | ")] | er) {month} [{year}]`,
    calendarDate: { "premier {month} [{year}]": { day: 1 } },
    dateIdiom: {
      "{weekday} en (8 | huit)": { includesToday: true, count: 1, unitDays: 7 },
      "{weekday} en (15 | quinze)": { includesToday: true, count: 2, unitDays: 7 },
      "lendemain du {calendarDate}": { count: 1, unitDays: 1 },
      "veille du {calendarDate}": { count: 1, unitDays: 1, isSubtracted: true },
      "dans une quinzaine [de jours]": { count: 2, unitDays: 7 },
      "(jour de | à) noël": { month: 12, day: 25 },
    },
    at: "à | vers | dès | à partir de",
    clockTime:
      "(avant | jusqu'à) {hourMarkClock} | {hour 13-23} à {bareClock as end} &{end} | de {digitalClock}",
    timeLeadIn: "pour | avant | après | jusqu'à",
    about: "environ | à peu près | au moins | les",
    notHour: "un | une | neuf | !{digits} {number} !({rangeTo} | {and} | {dayPartPhrase})",
    digitalClock: "&({hour 7-12} h !{of} | {hour 9-23} {hourUnit} !{of}) {hourMarkClock}",
    clearTime: "&{hour 6-12} {hourMarkClock} &{dayWithPart} | {hourMarkClock} (pile | précises)",
    timeAfterDate: "&({hour 6-8} {anyHourUnit} !{of}) {hourMarkClock}",
    noon: "midi",
    midnight: "minuit",
    minuteSuffix: {
      "et (demi | demie)": { minutesAfter: 30 },
      "et [un] quart | un quart": { minutesAfter: 15 },
      "[et] trois quarts": { minutesAfter: 45 },
      "moins [le | un] quart": { minutesBefore: 15 },
      "moins {minutesBefore 1-29} | [passé | passées] [de] {minutesAfter 1-59} {minuteUnit}": {},
      "!{digits} {minute 1-9} &{numberEnd}": {},
    },
    morning: "matin | matinée | mat",
    afternoon: "après-midi | aprem | aprèm",
    evening: "soir | soirée",
    night: "nuit",
    dayPartLeadIn: "du | le | au | en | (de | dans) {the} | l | en (début | fin | milieu) {of}",
    dayPartPhrase: { "après-midi": { dayPart: "afternoon" } },
    morningActivity: "réveil | petit déjeuner | lever",
    eveningActivity: "dîner | apéro | ciné | cinéma | soirée",
    rangeFrom: "de | du | entre",
    rangeTo: "à | au | jusqu'à | jusqu'au | (mais | et) avant",
    until: "jusqu'à | [et] (fin | finit | se termine) à",
    for: "pendant | durant | pour | durée [:] | en | de",
    hourUnit: "heure | heures",
    minuteUnit: "mn",
    hundred: "cent",
    fraction: {
      "[un | une] (demi | demie)": { quarters: 2 },
      "[un] quart": { quarters: 1 },
      "trois quarts": { quarters: 3 },
    },
    durationIdiom: { "quelques heures": { hours: 3 }, "une (petite | bonne) heure": { hours: 1 } },
    duration: "{timeSpan} {of}",
    every: "chaque | (tous | toutes) les",
    period: {
      "{habitualWeekday} [{dayPart}]": { frequency: "weekly" },
      "matins | soirs": { frequency: "daily" },
    },
    habitualDay: "les {habitualWeekday}",
    nextWeekday: "{listSeparator} les {habitualWeekday}",
    recurrenceIdiom: {
      "{every} {dayUnit} (ouvrés | ouvré | ouvrables | de [la] semaine)": { frequency: "weekdays" },
      "{every} [({dayUnit} | {weekUnit}) [,] du] (lundi | lundis) {rangeTo} (vendredi | vendredis)":
        { frequency: "weekdays" },
      "(un | une) {period} sur deux": { interval: 2 },
      "une fois par {period}": {},
      quotidiennement: { frequency: "daily" },
      hebdomadairement: { frequency: "weekly" },
      mensuellement: { frequency: "monthly" },
      annuellement: { frequency: "yearly" },
    },
    startMonthLeadIn: "(à (partir | compter) {of} | dès [le]) [mois {of}] | en commençant en",
    urgent: `[c'est] [très] (urgent | urgente | urgents | urgentes | prioritaire)
      | (en | d | de toute) urgence | urgemment | au plus (vite | tôt) | dès que possible
      | le plus (vite | tôt | rapidement) possible | tout de suite | immédiatement
      | sans (délai | tarder) | haute priorité | priorité [:] haute | en priorité`,
    important: "[c'est] [très] (important | importante)",
    negation: "pas | rien | sans | plus",
    dateNegation: "pas | sauf | au lieu de",
    negationFiller: "très | si | trop | vraiment | du tout | d | de | forcément",
    ...FRENCH_LOOK_ALIKE_RULES,
    correction: `[ah | euh] non [attends | plutôt | pardon] | pardon | plutôt | enfin | je veux dire
      | (reporté | reportée | déplacé) (à | au)`,
    moveVerb:
      "déplacer | déplacé | décaler | décalé | reporter | reporté | reportée | avancer | repousser",
  },
  documentRules: {
    referenceLabel: `date (de | d | du) [la] (facture | facturation | émission | naissance | commande
      | achat | édition | relevé | effet)
      | (né | née | émis | émise | édité | éditée | établi | établie | fait | reçu
      | reçue | remis | remise | publié | imprimé | délivré) le | (mis | mise) à jour | période
      | fondée`,
    deadlineCue: `avant | au plus tard | date limite | échéance | jusqu'au | d'ici | expire
      | dernier délai | pour le | sous`,
    openingHoursCue: `horaires | ouvert | ouverte | ouverts | ouverture | fermé | permanence
      | permanences | accueil | joignable | service client`,
    pastTense: `(a | ont | avez | avons | avait) (été | eu | reçu | participé | permis
      | réuni | fait) | était | étaient | s'est | merci (pour | à | d'avoir) | remercions | depuis
      | dernier | dernière | lors`,
    noActionCue: `aucune (action | démarche) | rien à (faire | payer | régler)
      | (entre | entrera | entreront) en vigueur | à conserver | pour information
      | (prochain | prochaine) (relevé | facture) | ingrédients | acquittée
      | (prend | prendra) effet`,
    receiptCue: "ticket de caisse | caisse {digits} | rendu monnaie | de votre (visite | achat)",
    greeting: "cher | chère | chers | chères | (madame | monsieur | bonjour) [{word}] [{word}] ,",
    closing: `cordialement | merci et à | veuillez agréer | [meilleures | sincères] salutations
      | bien à vous | merci de votre (visite | achat)`,
    actionHeading: `à faire | tâches | actions | liste | courses | prochaines étapes | devoirs
      | à prévoir | pense-bête | à ne pas oublier | plan d'action`,
    fieldLabel: `heure | horaire | quand | qui | quoi | lieu | échéance | responsable | tâche
      | objet | limite | délai | événement | activité | à définir | au plus tard`,
    paymentWord: `payer | paiement | régler | règlement | montant | facture | solde | somme
      | prélèvement | cotisation`,
    eventWord: `rendez-vous | rdv | réunion | consultation | sortie | examen | entretien | visite
      | convocation | assemblée | livraison | fête | anniversaire`,
    pronoun: "il !faut | elle | celui-ci | celle-ci | ils | elles",
    actionVerb: `appeler | rappeler | téléphoner | acheter | racheter | payer | régler | envoyer
      | renvoyer | écrire | répondre | réserver | commander | prendre | passer | aller | chercher
      | récupérer | déposer | rendre | rapporter | apporter | emmener | amener | faire | finir
      | terminer | préparer | ranger | nettoyer | laver | sortir | arroser | tondre | réparer
      | changer | renouveler | résilier | annuler | confirmer | signer | remplir | imprimer | lire
      | relire | réviser | vérifier | demander | contacter | relancer | prévenir | inscrire | mettre
      | vider | poster | donner | retourner | organiser | rédiger | voir | j'appelle | j'achète
      | j'envoie | j'aille | je (passe | fasse | prenne | paie | réserve | récupère)`,
    clearVerb: "{actionVerb}",
    assignment: "doit | se charge | s'occupe",
    subordinator: "si | que | qu | quand",
    taskOpener: `[il] (faut | faudra | faudrait) [aussi] [que | qu]
      | (je | on) (dois | doit | devrais | vais) [aussi] | rappelle-moi [de | d]
      | (penser | pense | pensez) [aussi] à
      | (ne pas oublier | n'oublie pas | n'oubliez pas) [de | d]
      | merci (de | d) [bien vouloir] [nous] | veuillez [nous] | et (de | d) &{actionVerb}
      | nous vous invitons à [nous] | prière de
      | nous vous (prions | demandons | remercions) (de | d) [bien vouloir] [nous] | je pense à
      | j'ai | vous devez`,
    filler: "euh | alors | bon | ben | donc | ah | et | puis | aussi | d'abord | voilà",
    taskSeparator: `[et] (puis | ensuite | enfin) [aussi] | et (aussi | après !demain) | ah [oui] et
      | [et] (autre chose | deuxièmement | troisièmement) | après ça | aussi`,
    functionWord: `le | la | les | l | un | une | de | du | des | d | à | au | aux | et | ou | pour
      | avant | en | dans | sur | par | avec | est | sont | sera | votre | vos | que | qui | je | j
      | nous | vous`,
    request: `(merci (de | d) [bien vouloir] | veuillez | pensez à | n'oubliez pas (de | d)) [nous]
      (apporter | rapporter | prévoir | signer | remplir | retourner | renvoyer | fournir | vous munir)`,
    copula: "est | sont | c'est",
    schedulingVerb: `(aura | auront | a) lieu | se (tiendra | déroulera | tiendront)
      | (est | sont) (prévu | prévue | prévus | fixé | fixée)`,
  },
};
