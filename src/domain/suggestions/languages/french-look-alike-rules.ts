import type { Language } from "./language";

/** The French words that show a number, day or month to be no date or time. */
export const FRENCH_LOOK_ALIKE_RULES: Language["phraseRules"] = {
  numberLabel: `chapitre | chapitres | chap | exercice | exercices | exos | leçon | salle
    | chambre | porte | quai | voie | ligne | bus | taille | pointure | n ° | no | numéro | partie
    | acte | article | tome | épisode | saison | étage | note | échelle | &{upperCase} a ~`,
  quantityUnit: `mètres | grammes | personnes | fois | pouces | degrés | tasse | cuillère
    | baguette | verre | pour cent | ans !{later}`,
  pairLabel: "format | psaume | romains | corinthiens",
  scoreLabel: "noté | notée | a eu | ai eu",
  falsePair: [
    // A French date has "le" or "du" before it.
    "({determiner} {undatedNoun} | de | en) {commonFraction} !{dayRangeEnd}",
    "(apprendre | lire | méditer) (matthieu | marc | luc | jean) {numberPair}",
  ],
  determiner: "un | une | des | son | ses | mes",
  streetWord: "rue | avenue | boulevard | chemin | impasse | allée",
  honorific: "m | mme | monsieur | madame",
  namePrefix: `&{dotted} m | mme | monsieur | madame
    | (rue | avenue | place | boulevard | quai | allée | square | pont | gare | journal) du
    | (film | magazine) &{relativeDay}`,
  mediaVerb: `lire | relire | regarder | revoir | écouter | enregistrer | télécharger | louer
    | emprunter | acheter`,
  workNoun: "saison | épisode | disque | paroles",
  eraNoun: "!{capitalized} monde | ville | villes | jeunes | jeunesse | société | métiers",
  ratioCue: "diluer | dilué | doser | échelle | maquette",
  aspectCue: "recadrer | redimensionner | écran | exporter",
  amountCue: `thermostat | chauffage | température | volume | prix | dose | augmenter | baisser
    | compter`,
  pastEventCue: "remercier",
  // A French time has "h" or "heures".
  ambiguousPhrase: { "à {digits}": { cue: "amountCue" } },
  recordNoun: `compte rendu | notes | photos | facture | courrier | lettre | mail | message
    | relevé | ticket`,
  pastPhrase: `[d | de] (hier | avant-hier) [{dayPart}] [{clockTime}]
    | [de | du] [{the}] ({weekday} | semaine | {weekend}) ({last} | passé | passée)
    | (depuis | daté du | datée du | en date du | acheté | commandé | reçu | reçue
    | s'est passé) [{the}] {singleDay} | il y a ({dateSpan} | {timeSpan})`,
  falsePhrase: `mardi gras
    | {weekday} (saint &{phraseEnd} | de (pâques | pentecôte) | des (rameaux | cendres))
    | (un | acheter {number}) mars | bleu [de] minuit | un {weekday}
    | (ouvert | ouverte | ouverts | fermé | fermée) ({habitualDay} | le {weekday} &{boundary})
    | table à {count 2-6} !{timeUnit}
    | (prendre | composer | appeler) le {digits} &({end} | pour | jusqu'à | à {word})
    | (de | du) midi | midi libre | le &{capitalized} midi | le four
    | (trousse | sortie | numéro | contact | kit | fonds | couverture | bouton) d'urgence
    | 20 &{capitalized} minutes
    | [{leadIn}] [{the}] !(&{start} {dotted}) (mer | jeu) !{number} !{at}
    | [pour] &{capitalized} sam !{number} | (repas | pause) de midi`,
};
