import type { Language } from "./language";

/** The Spanish words that show a number, day or month to be no date or time. */
export const SPANISH_LOOK_ALIKE_RULES: Language["phraseRules"] = {
  numberLabel: `capítulo | capítulos | cap | página | páginas | pág | págs | ejercicio
    | ejercicios | tema | temas | lección | aula | sala | habitación | puerta | piso | planta
    | parte | acto | talla | línea | autobús | número | núm | nº | n º | apartado | versión
    | temporada | escala`,
  quantityUnit: `litro | litros | metros | gramos | personas | veces | grados | pulgadas | taza
    | docena | pesos | por ciento`,
  pairLabel: "formato | proporción | compás | marcador | salmo | romanos | corintios",
  scoreLabel: "sacó | saqué | sacado",
  falsePair: [
    // A Spanish date has "el" or "del" before it.
    "({determiner} {undatedNoun} | de) {commonFraction} !{dayRangeEnd}",
    "(memorizar | leer | estudiar) (mateo | marcos | lucas | juan) {numberPair}",
  ],
  determiner: "un | una | unos | unas | su | sus | mis",
  streetWord: "calle",
  honorific: "sr | sra | dra | don | doña",
  namePrefix: `sr | sra | señor | señora | don | doña | tío | santo | san
    | (calle | avenida | avda | plaza | !{start} &{capitalized} (colegio | hospital | parque
    | metro | estación)) [del | de] | (revista | periódico | diario | película) &{relativeDay}`,
  mediaVerb: "leer | releer | ver | escuchar | descargar | alquilar | devolver | comprar",
  workNoun: "temporada | episodio | disco | canción",
  eraNoun: "mundo | ciudad | ciudades | jóvenes | juventud | sociedad",
  ratioCue: "diluir | diluido | escala | maqueta",
  aspectCue: "recortar | redimensionar | pantalla | exportar",
  amountCue: "dosis | temperatura | precio | aumentar | reducir | contar",
  pastEventCue: "agradecer | dar las gracias",
  falseName: [
    "a &{capitalized} (abril | julio) {count 1-31} &(por | para | {undatedNoun})", // dar a Julio 20 euros
    // A date would have "el" before it: el parque Primero de Mayo
    "(el | al | del | la | &{start}) (colegio | hospital | parque | metro | estación | barrio | estadio) {monthDay} de &{capitalized} {month}",
  ],
  recordNoun: `acta | apuntes | notas | fotos | factura | carta | correo | mensaje | recibo
    | ticket`,
  pastPhrase: `[de] (ayer | anteayer | antier | anoche) [{dayPartPhrase}] [{clockTime}]
    | hace ({dateSpan} | {timeSpan})
    | [{of}] [{the}] (({weekday} | semana | {weekend}) (pasado !mañana | pasada) | (pasado
    | pasada) ({weekday} | {calendarDate} | semana | {weekend}))
    | (con fecha [de] | (compré | recibí | pedí | hablamos | llegó
    | qué pasó) [{the}]) {singleDay}`,
  falsePhrase: `(turno | horario) de mañana | media mañana
    | por (correo | mensajería | paquetería) urgente
    | (a | con | para) &{capitalized} (domingo | {shortWeekday}) !{number}
    | (ejercicios | páginas | temas | capítulos) (del | de la) {numberRange}
    | {number} set de {word} | 20 &{capitalized} minutos | un {month}
    | (coger | tomar | con) el {digits} !{of} | para {count 2-12} &{dayWithPart} | hoy en día
    | {weekday} (santo | de (ramos | ceniza | pascua | resurrección)) | azul medianoche
    | un {weekday} | (abre | abren | abierto | cierra | cierran) {habitualDay}
    | [{leadIn}] (el | la | del | al) mar !{number} | (mi | vi) &{end} | {leadIn} mi`,
};
